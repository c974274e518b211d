export type DrugNameSource = object
