import { listContractViolations } from './openApiValidation';

test.each([
  ['an undocumented status', { route: 'DELETE /account' }, { status: 200 }, 'is not in openapi'],
  ['an undocumented body', { route: 'DELETE /account' }, { status: 204, body: {} }, 'has a body'],
  [
    'a response without a required field',
    { route: 'GET /entitlement' },
    { status: 200, body: { tier: 'pro' } },
    'trialGameUsed',
  ],
  [
    'a request without a required field',
    { route: 'POST /auth/email/request', body: {} },
    { status: 202 },
    "property 'email'",
  ],
])('reports %s', (_, request, response, expectedText) => {
  expect(listContractViolations(request, response)).toEqual([
    expect.stringContaining(expectedText),
  ]);
});
