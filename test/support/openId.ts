import {
  calculatePKCECodeChallenge,
  generateRandomCodeVerifier,
} from 'oauth4webapi';

/** Logs in at the stack's OpenID provider as a browser would, and returns the grant without its `platform`. */
export async function authorizeAtProvider(request, email: string) {
  const cookies = new Map();
  async function followRedirect(url, body?: URLSearchParams) {
    const response = await fetch(url, {
      method: body ? 'POST' : 'GET',
      body,
      headers: { cookie: [...cookies.values()].join('; ') },
      redirect: 'manual',
    });
    for (const header of response.headers.getSetCookie()) {
      cookies.set(header.split('=')[0], header.split(';')[0]);
    }
    return new URL(response.headers.get('location'), url);
  }

  const codeVerifier = generateRandomCodeVerifier();
  const query = new URLSearchParams({
    ...request.parameters,
    response_type: 'code',
    client_id: request.clientId,
    redirect_uri: request.redirectUrl,
    scope: request.scopes.join(' '),
    code_challenge: await calculatePKCECodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
  });
  const loginUrl = await followRedirect(
    `${request.authorizationEndpoint}?${query}`,
  );
  const resumeUrl = await followRedirect(
    loginUrl,
    new URLSearchParams({ email }),
  );
  const { searchParams } = await followRedirect(resumeUrl);
  return {
    flowId: request.flowId,
    code: searchParams.get('code'),
    state: searchParams.get('state'),
    issuer: searchParams.get('iss'),
    codeVerifier,
  };
}
