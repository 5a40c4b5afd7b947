import { useRef, useState } from 'react';

type ExclusiveTask<Name> = {
  runningTask: Name | undefined;
  /** Does nothing while another task runs. `performTask` handles its own errors. */
  runTask: (name: Name, performTask: () => Promise<void>) => Promise<void>;
};

export function useExclusiveTask<Name extends string>(): ExclusiveTask<Name> {
  const [runningTask, setRunningTask] = useState<Name>();
  // A second tap can arrive before `runningTask` has rendered.
  const isRunningRef = useRef(false);

  async function runTask(
    name: Name,
    performTask: () => Promise<void>,
  ): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setRunningTask(name);
    await performTask();
    isRunningRef.current = false;
    setRunningTask(undefined);
  }

  return { runningTask, runTask };
}
