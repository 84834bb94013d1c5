import { Big } from '../utils/amounts.js';
import { rethrowDatabaseError } from './outages.js';

class SqlFragment {
  constructor(strings, values) {
    this.strings = strings;
    this.values = values;
  }
}

/** Template tag for SQL. A nested `sql` fragment is inlined; any other value is a bind parameter. */
export function sql(strings, ...values) {
  return new SqlFragment(strings, values);
}

/** Returns the rows of `statement`, with camelCase keys. */
export async function queryRows(context, statement) {
  const { fields, rows } = await runStatement(context, statement);
  const keys = fields.map((field) => toCamelCase(field.name));
  return rows.map((values) => {
    const row = {};
    keys.forEach((key, index) => (row[key] = values[index]));
    return row;
  });
}

/** Returns the first row of `statement`, or undefined. */
export async function queryRow(context, statement) {
  const [row] = await queryRows(context, statement);
  return row;
}

/** Returns the number of rows that `statement` changed. */
export async function executeStatement(context, statement) {
  const { rowCount } = await runStatement(context, statement);
  return rowCount;
}

// Each distinct text gets a name, so PostgreSQL parses it once per connection.
function runStatement(context, statement) {
  const values = [];
  const text = compileFragment(statement, values);
  const query = { name: getStatementName(text), text, values, rowMode: 'array' };
  return context.db.query(query).catch(rethrowDatabaseError);
}

function compileFragment({ strings, values }, parameters) {
  let text = strings[0];
  values.forEach((value, index) => {
    text +=
      value instanceof SqlFragment
        ? compileFragment(value, parameters)
        : `$${parameters.push(toParameter(value))}`;
    text += strings[index + 1];
  });
  return text;
}

function toParameter(value) {
  if (Array.isArray(value)) return value.map(toParameter);
  return value instanceof Big ? value.toFixed() : value;
}

const statementNames = new Map();

function getStatementName(text) {
  if (!statementNames.has(text)) statementNames.set(text, `statement_${statementNames.size}`);
  return statementNames.get(text);
}

const camelCaseNames = new Map();

function toCamelCase(columnName) {
  if (!camelCaseNames.has(columnName)) {
    const key = columnName.replace(/_(.)/g, (_match, character) => character.toUpperCase());
    camelCaseNames.set(columnName, key);
  }
  return camelCaseNames.get(columnName);
}
