export function createAccountsApi(callFunction) {
  return {
    inviteUser: (input) => callFunction('inviteUser', input),
    resendInvite: (input) => callFunction('resendInvite', input),
    revokeInvite: (input) => callFunction('revokeInvite', input),
    redeemInvite: (input) => callFunction('redeemInvite', input),
    updateAccount: (input) => callFunction('updateAccount', input),
    deleteMyAccount: (input) => callFunction('deleteMyAccount', input),
  };
}
