// The phone's radio: NetInfo, and a switch between axios and the real test server.
import axios, { AxiosError } from 'axios';
import { encodeForm } from './media';

const httpAdapter = axios.getAdapter('http');
const listeners = new Set();
let connected = true;
let faults = [];
const holds = new Map();
const bodies = [];

/** Each request that the app has tried, as "POST /units". */
export const requests = [];

export const netInfo = {
  configure() {},
  addEventListener(listener) {
    listeners.add(listener);
    listener({ isConnected: connected });
    return () => listeners.delete(listener);
  },
};

export function setConnected(isConnected) {
  connected = isConnected;
  listeners.forEach((listener) => listener({ isConnected }));
}

/** The next request of this name never reaches the server. */
export const loseRequest = (name) => faults.push({ name, arrives: false });

/** The next request of this name is carried out, but its reply is lost. */
export const loseReply = (name) => faults.push({ name, arrives: true });

/** The next request of this name gets this error in place of the server's reply. */
export const failRequest = (name, status, data) => faults.push({ name, reply: { status, data } });

/** Requests of this name are carried out, but get no reply until the returned function is called. */
export function holdReply(name) {
  let release;
  holds.set(name, new Promise((resolve) => (release = resolve)));
  return release;
}

export const sentBodies = (name) =>
  bodies.filter((sent) => sent.name === name).map(({ data }) => JSON.parse(data));

export function resetNetwork() {
  holds.clear();
  bodies.length = 0;
  connected = true;
  faults = [];
  requests.length = 0;
}

async function overHttp(config) {
  if (!(config.data instanceof FormData)) return httpAdapter(config);
  const { type, body } = encodeForm(config.data);
  return httpAdapter({
    ...config,
    data: body,
    headers: config.headers.concat({ 'Content-Type': type }),
  });
}

axios.defaults.proxy = false;
axios.defaults.adapter = async (config) => {
  const name = `${config.method.toUpperCase()} ${config.url}`;
  requests.push(name);
  bodies.push({ name, data: config.data });
  const fault = faults.find((candidate) => candidate.name === name);
  if (connected && !fault) return overHttp(config).finally(() => holds.get(name));
  faults = faults.filter((other) => other !== fault);
  if (fault?.reply)
    throw new AxiosError('Failed', AxiosError.ERR_BAD_RESPONSE, config, null, fault.reply);
  if (fault?.arrives) await overHttp(config);
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
};
