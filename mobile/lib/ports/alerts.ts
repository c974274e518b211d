export type AlertsApi = object
