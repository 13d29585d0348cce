// Writes the routes' schemas in the short notation of docs/api.md.
import * as z from 'zod';
import { parties } from '../backend/src/routes/common.js';
import { routes } from '../backend/src/routes/index.js';
import {
  CONFIRMATION_STATUSES,
  FREQUENCIES,
  INSTALLMENT_STATUSES,
  METHODS,
  REQUEST_STATUSES,
} from '../rules/enums.js';

/** Each named shape, by a route whose reply holds it and the fields that lead to it. */
const PLACES = {
  User: ['GET /me'],
  UnitSummary: ['GET /leases/:id', 'unit'],
  UnitRow: ['GET /units', 'items'],
  Unit: ['GET /units/:id'],
  LeaseOnUnit: ['GET /units/:id', 'activeLease'],
  LeaseSummary: ['GET /leases/:id/statement', 'lease'],
  LeaseRow: ['GET /leases', 'items'],
  Lease: ['GET /leases/:id'],
  InstallmentSummary: ['GET /confirmations/:id', 'installment'],
  Installment: ['GET /installments', 'items'],
  SchedulePayment: ['GET /installments', 'payments'],
  Flow: ['GET /installments', 'inflows'],
  Share: ['GET /confirmations/:id', 'effects', 'reversal', 'reopens'],
  OpenPayment: ['GET /home', 'rejected'],
  PaymentSummary: ['GET /installments/:id', 'attempts'],
  PaymentRow: ['GET /confirmations', 'items'],
  Payment: ['GET /confirmations/:id'],
  PaymentEvent: ['GET /confirmations/:id', 'timeline'],
  ApprovalEffect: ['GET /confirmations/:id', 'effects', 'keep'],
  Outflow: ['POST /leases/:id/refunds'],
  Document: ['GET /documents/:id'],
  OfferRow: ['GET /offers', 'items'],
  Offer: ['GET /offers/:id'],
  Request: ['GET /requests/:id'],
  Comment: ['POST /requests/:id/comments'],
  Notice: ['GET /notifications', 'items'],
};

const CHOICES = Object.entries({
  Method: METHODS,
  Frequency: FREQUENCIES,
  PaymentStatus: CONFIRMATION_STATUSES,
  InstallmentStatus: INSTALLMENT_STATUSES,
  RequestStatus: REQUEST_STATUSES,
}).map(([name, values]) => [name, values.join('|')]);

const asJson = (schema, io) => z.toJSONSchema(schema, { io, unrepresentable: 'any' });
const choicesOf = (schema) => schema.anyOf ?? schema.oneOf;
const objectIn = (schema) =>
  schema.properties ? schema : objectIn(schema.items ?? choicesOf(schema)[0]);

function shapeAt([address, ...path]) {
  const { reply } = routes.find(({ method, url }) => `${method} ${url}` === address);
  return path.reduce((schema, name) => objectIn(schema.properties[name]), asJson(reply, 'output'));
}

const SHAPES = [
  ...Object.entries(PLACES).map(([name, place]) => [name, shapeAt(place)]),
  ['Parties', asJson(z.object(parties), 'output')],
];

const lengthOf = ([, shape]) => JSON.stringify(shape).length;
const LARGEST_FIRST = SHAPES.toSorted((first, second) => lengthOf(second) - lengthOf(first));

const fieldsOf = ({ properties, required = [] }, shapes) =>
  Object.entries(properties).map(([name, field]) => {
    const shape = shapeOf(field, shapes);
    return `${name}${required.includes(name) ? '' : '?'}${shape && `: ${shape}`}`;
  });

/** Any of `shapes` whose fields are all there stands for them. */
function objectOf(schema, shapes) {
  const rest = { ...schema, properties: { ...schema.properties } };
  const names = [];
  for (const [name, shape] of shapes) {
    const fields = fieldsOf(rest, []);
    if (shape === schema || !fieldsOf(shape, []).every((field) => fields.includes(field))) continue;
    names.push(name);
    for (const field of Object.keys(shape.properties)) delete rest.properties[field];
  }
  if (names.length === 1 && Object.keys(rest.properties).length === 0) return names[0];
  return `{${[...names.map((name) => `...${name}`), ...fieldsOf(rest, shapes)].join(', ')}}`;
}

/** Empty for a plain value, whose name says enough. */
function shapeOf(schema, shapes) {
  const choices = choicesOf(schema)?.map((choice) => shapeOf(choice, shapes));
  if (choices) return choices.filter(Boolean).join(' or ');
  if (schema.properties) return objectOf(schema, shapes);
  if (schema.items) return `[${shapeOf(schema.items, shapes) || '…'}]`;
  const values = (schema.enum ?? [schema.const]).join('|');
  return CHOICES.find(([, named]) => named === values)?.[0] ?? values;
}

export const describeInput = (schema) => shapeOf(asJson(schema, 'input'), []);
export const describeReply = (schema) => shapeOf(asJson(schema, 'output'), LARGEST_FIRST);
export const describeShapes = () => [
  ...SHAPES.map(([name, shape]) => [name, shapeOf(shape, LARGEST_FIRST)]),
  ...CHOICES,
];
