import type { BackgroundTask } from '@/lib/ports/device'
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

export const background: BackgroundTask = {
  define(work) {
    defineTask(TASK, () =>
      work().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed
      )
    )
    void registerTaskAsync(TASK, { minimumInterval: 15 })
  },
}

const TASK = 'catch-up'
