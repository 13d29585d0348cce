import { hash, randomBytes } from 'node:crypto';

export const digest = (data) => hash('sha256', data);

export const randomToken = () => randomBytes(32).toString('base64url');
