import { writeFile } from 'node:fs/promises';

import { generate } from 'selfsigned';

const IP_ADDRESS_NAME_TYPE = 7;

/** Writes a new self-signed certificate for 127.0.0.1, and its key, as PEM files. */
export async function writeCertificate(certificatePath, keyPath) {
  const pem = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] },
    ],
  });
  await writeFile(certificatePath, pem.cert);
  await writeFile(keyPath, pem.private);
}
