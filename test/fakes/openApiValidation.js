import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020';

import openApi from '../../server/openapi.json';

const ajv = addFormats(new Ajv({ keywords: ['components'] }));

function findBodyViolation(body, definition) {
  const schema = definition?.content?.['application/json'].schema;
  if (!schema) {
    return body === undefined ? null : 'has a body that openapi.json does not define';
  }
  return ajv.validate({ ...schema, components: openApi.components }, body)
    ? null
    : ajv.errorsText();
}

/** Lists the differences between one request with its response and server/openapi.json. */
export function listContractViolations(request, response) {
  const [method, path] = request.route.split(' ');
  const operation = openApi.paths[path]?.[method.toLowerCase()];
  const responseDefinition = operation?.responses[response.status];
  const violations = responseDefinition
    ? [
        findBodyViolation(request.body, operation.requestBody),
        findBodyViolation(response.body, responseDefinition),
      ]
    : ['is not in openapi.json'];
  return violations
    .filter(Boolean)
    .map(violation => `${request.route} ${response.status}: ${violation}`);
}
