/** Whether the Firestore rules permitted `attempt`. Any other error is rethrown. */
export const isAllowed = (attempt: Promise<unknown>) =>
  attempt.then(
    () => true,
    error =>
      error.code === 'permission-denied' ? false : Promise.reject(error),
  );
