// Validators for stored state: `(value, path)` functions that throw a TypeError naming the path.
// They run on every record at launch, where yup's cost per field would be a visible wait.

function createValidator(description, isValid) {
  return (value, path) => {
    if (!isValid(value)) {
      throw new TypeError(`${path} must be ${description}`);
    }
  };
}

const validateObject = createValidator(
  'an object',
  value => typeof value === 'object' && value !== null && !Array.isArray(value),
);
const validateArray = createValidator('an array', Array.isArray);

export const Validators = {
  string: createValidator('a string', value => typeof value === 'string'),
  number: createValidator('a finite number', Number.isFinite),
  boolean: createValidator('a boolean', value => typeof value === 'boolean'),
  date: createValidator('an ISO 8601 date', value => !Number.isNaN(Date.parse(value))),
  oneOf: values => createValidator(`one of ${values.join(', ')}`, value => values.includes(value)),
  nullable: validateValue => (value, path) => {
    if (value !== null) {
      validateValue(value, path);
    }
  },
  arrayOf: validateItem => (value, path) => {
    validateArray(value, path);
    value.forEach((item, index) => validateItem(item, `${path}[${index}]`));
  },
  objectOf: validateItem => (value, path) => {
    validateObject(value, path);
    Object.keys(value).forEach(key => validateItem(value[key], `${path}.${key}`));
  },
  shape: validatorsByField => (value, path) => {
    validateObject(value, path);
    Object.keys(validatorsByField).forEach(field =>
      validatorsByField[field](value[field], `${path}.${field}`),
    );
  },
};
