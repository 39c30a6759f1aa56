/** A lock that callers get in the order in which they asked for it. */
export class Mutex {
  private isAcquired = false;
  private readonly waitingCallers: (() => void)[] = [];

  async acquire(): Promise<void> {
    if (this.isAcquired) {
      await new Promise<void>(resolve => this.waitingCallers.push(resolve));
    }
    this.isAcquired = true;
  }

  release(): void {
    const resumeNextCaller = this.waitingCallers.shift();
    this.isAcquired = resumeNextCaller !== undefined;
    resumeNextCaller?.();
  }
}
