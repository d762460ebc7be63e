export interface Coalesced {
  request: () => void;
  stop: () => void;
}

/** Runs `work` as soon as it is asked for. Requests during a run or its rest make one more run. */
export function coalesce(work: () => Promise<unknown>, restMs: number): Coalesced {
  let isBusy = false;
  let isWanted = false;
  let isStopped = false;
  let rest: ReturnType<typeof setTimeout> | undefined;

  function request(): void {
    isWanted = isBusy;
    if (isBusy || isStopped) return;
    isBusy = true;
    void work().finally(() => {
      if (isStopped) return;
      rest = setTimeout(() => {
        isBusy = false;
        if (isWanted) request();
      }, restMs);
    });
  }

  return {
    request,
    stop() {
      isStopped = true;
      clearTimeout(rest);
    },
  };
}
