import rateLimit from '@fastify/rate-limit';
import { Refusal } from '../errors.js';
import { credentialsInput, parseInput, registrationInput } from '../inputs.js';
import { RATE_LIMITS } from '../limits.js';
import { bearerTokenOf, requireSignIn } from './requireSignIn.js';

const MINUTE_MS = 60_000;

const tooManyAttempts = ({ ttl }) =>
  new Refusal(429, `Too many attempts. Try again in ${Math.ceil(ttl / MINUTE_MS)} min.`);

const limitedTo = (limit) => ({ config: { rateLimit: limit } });

export default async function accountRoutes(app, { accounts }) {
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, limit) => tooManyAttempts(limit),
  });
  const countGuess = app.createRateLimit({
    ...RATE_LIMITS.wrongPasswordsPerEmail,
    keyGenerator: (request) => parseInput(credentialsInput, request.body).email,
  });

  app.post(
    '/auth/register',
    limitedTo(RATE_LIMITS.registrationsPerAddress),
    async (request, reply) => {
      const account = await accounts.register(parseInput(registrationInput, request.body));
      return reply.code(201).send(await accounts.startSession(account));
    }
  );

  app.post('/auth/login', limitedTo(RATE_LIMITS.signInsPerAddress), async (request, reply) => {
    const credentials = parseInput(credentialsInput, request.body);
    // Counted first and refunded if right, so that guesses sent all at once are limited too.
    const guesses = await countGuess(request);
    if (guesses.isExceeded) {
      reply.header('Retry-After', guesses.ttlInSeconds);
      throw tooManyAttempts(guesses);
    }
    const account = await accounts.findByCredentials(credentials);
    if (!account) throw new Refusal(401, 'Wrong email or password');
    await countGuess(request, { refund: true });
    return accounts.startSession(account);
  });

  app.post('/auth/logout', requireSignIn(accounts), async (request, reply) => {
    await accounts.endSession(bearerTokenOf(request));
    return reply.code(204).send();
  });

  app.delete('/account', requireSignIn(accounts), async (request, reply) => {
    await accounts.remove(request.accountId);
    return reply.code(204).send();
  });
}
