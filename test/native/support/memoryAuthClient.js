/** An auth client whose SDK state is `initialUser`. `setUser` changes it as the SDK would by itself. */
export function createMemoryAuthClient(initialUser = null) {
  const listeners = new Set();
  let currentUser = initialUser;

  function setUser(user) {
    currentUser = user;
    listeners.forEach((listener) => listener(user?.id ?? null));
    return user;
  }

  return {
    setUser,
    subscribe(listener) {
      listeners.add(listener);
      listener(currentUser?.id ?? null);
      return () => listeners.delete(listener);
    },
    signIn: jest.fn(async () => setUser(initialUser)),
    signUp: jest.fn(async ({ email }) => setUser({ id: 'new-user', email, agencyId: null })),
    signOut: jest.fn(async () => setUser(null)),
    refreshUser: jest.fn(async () => currentUser),
    reauthenticate: jest.fn(async () => {}),
    sendPasswordReset: jest.fn(async () => {}),
  };
}
