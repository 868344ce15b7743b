/** Holds the lock until the tab closes. Resolves whether it was free. */
function acquireTabLock(lockName: string): Promise<boolean> {
  return new Promise(resolve => {
    navigator.locks.request(lockName, { ifAvailable: true }, lock => {
      resolve(lock !== null);
      return lock === null ? undefined : new Promise(() => undefined);
    });
  });
}

/** Gives each tab the lowest free phone number, and keeps it across reloads. */
export async function claimPhoneNumber(): Promise<number> {
  let phoneNumber = Number(sessionStorage.getItem('phoneNumber') ?? 1);
  while (!(await acquireTabLock(`doorpin-phone-${phoneNumber}`))) {
    phoneNumber += 1;
  }
  sessionStorage.setItem('phoneNumber', String(phoneNumber));
  return phoneNumber;
}
