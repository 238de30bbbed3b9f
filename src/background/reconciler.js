import pLimit from 'p-limit';

/**
 * Returns a function that requests a run of `reconcile`. Runs are serial, and each reads the state when it starts,
 * so requests made during one run share the next. A failed run is logged, and the next request repeats its work.
 */
export function createReconciler(name, reconcile) {
    const enqueue = pLimit(1);
    return function requestRun() {
        if (enqueue.pendingCount === 0) {
            enqueue(reconcile).catch((error) => console.warn(`Reconciling ${name} failed`, error));
        }
    };
}
