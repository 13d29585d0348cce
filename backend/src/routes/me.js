import * as z from 'zod';
import { LOCALES, ROLES } from '../../../rules/enums.js';
import {
  codeAnswer,
  codeRequest,
  newProfile,
  profileChange,
} from '../../../rules/schemas/account.js';
import { deleteAccount } from '../services/accounts/account-deletion.js';
import { presentUser } from '../services/accounts/account-rows.js';
import { changeNumber, sendMoveCode } from '../services/accounts/number-move.js';
import { changeProfile, createProfile } from '../services/accounts/profile.js';
import { count, day, moment, text, uuid } from './common.js';

const payTo = z.object({
  iban: text.nullable().describe('In capitals, with no spaces'),
  accountName: text.nullable(),
  contactPhone: text.nullable(),
  note: text.nullable(),
});

export const payToReply = payTo
  .extend({
    ibanChangedOn: day.nullable().describe('Given for 30 days after the IBAN was changed'),
    unconfirmed: z
      .boolean()
      .describe('No payment that the tenant sent has been approved on this lease'),
  })
  .describe("The landlord's details. Each is null unless they gave it");

export const userReply = z.object({
  id: uuid,
  phone: text,
  fullName: text,
  roles: z.array(z.enum(ROLES)),
  activeRole: z.enum(ROLES),
  locale: z.enum(LOCALES),
  pushToken: text.nullable(),
  remindDaysBefore: count,
  payTo,
  createdAt: moment,
});

export const codeSent = z.object({
  resendAfter: count.describe('Seconds'),
  uncertain: z.boolean().describe('The text may be late, or not come'),
});

export default [
  {
    method: 'POST',
    url: '/me',
    access: 'session',
    summary: 'Set up the profile of a new number',
    body: newProfile,
    reply: userReply,
    status: 201,
    handle: (context, { body }) => createProfile(context, body),
  },
  {
    method: 'GET',
    url: '/me',
    summary: 'The account',
    reply: userReply,
    handle: ({ user }) => presentUser(user),
  },
  {
    method: 'PATCH',
    url: '/me',
    summary: 'Change the account. A new activeRole is added to its roles',
    body: profileChange,
    reply: userReply,
    handle: (context, { body }) => changeProfile(context, body),
  },
  {
    method: 'POST',
    url: '/me/phone/send',
    sendsCode: true,
    keyless: true,
    summary: 'Send a code to the number that the account is to move to',
    body: codeRequest,
    reply: codeSent,
    handle: (context, { body }) => sendMoveCode(context, body),
  },
  {
    method: 'POST',
    url: '/me/phone',
    keyless: true,
    summary:
      'Move the account and its leases to that number, and end its other sessions. 409 if the number has an account',
    body: codeAnswer,
    reply: userReply,
    handle: (context, { body }) => changeNumber(context, body),
  },
  {
    method: 'DELETE',
    url: '/me',
    keyless: true,
    summary: 'Delete the account, unless its units have active leases',
    handle: deleteAccount,
  },
];
