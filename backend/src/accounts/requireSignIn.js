export const bearerTokenOf = (request) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** Route options that set `request.accountId`, or refuse before any of the body is read. */
export const requireSignIn = (accounts) => ({
  async onRequest(request) {
    request.accountId = await accounts.authenticate(bearerTokenOf(request));
  },
});
