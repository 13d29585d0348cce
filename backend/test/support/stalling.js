import { request } from 'node:http';

const HEAD = '--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
const TAIL = '\r\n--edge--\r\n';

/** Sends all of an upload but its end. `outcome` gives the status, or 'cut' with no reply. */
export function stallUpload({ url }, { accessToken }, bytes) {
  const upload = request(`${url}/files`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': 'multipart/form-data; boundary=edge',
      'content-length': HEAD.length + bytes.length + TAIL.length,
    },
  });
  const outcome = new Promise((resolve) => {
    upload.on('response', (response) => resolve(response.resume().statusCode));
    upload.on('error', () => resolve('cut'));
  });
  upload.write(HEAD);
  return {
    sent: Promise.race([new Promise((resolve) => upload.write(bytes, resolve)), outcome]),
    outcome,
    finish: () => upload.end(TAIL),
    drop: () => upload.destroy(),
  };
}
