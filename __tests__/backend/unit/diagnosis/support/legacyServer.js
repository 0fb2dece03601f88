import {
  constants,
  createCipheriv,
  createHash,
  createHmac,
  privateDecrypt,
  randomBytes,
  X509Certificate,
} from 'node:crypto';

// OpenSSL always negotiates secure renegotiation (RFC 5746), so this file plays
// an older server: TLS 1.2 with TLS_RSA_WITH_AES_128_GCM_SHA256, no extensions.
const VERSION = [3, 3];
const CIPHER_SUITE = [0x00, 0x9c];
const RECORD_TYPES = { changeCipherSpec: 20, handshake: 22 };
const MESSAGE_TYPES = {
  serverHello: 2,
  certificate: 11,
  serverHelloDone: 14,
  finished: 20,
};
const RECORD_HEADER_LENGTH = 5;

function joinBytes(...parts) {
  return Buffer.concat(parts.map(part => Buffer.from(part)));
}

function prefixLength(prefixByteCount, bytes) {
  const prefix = Buffer.alloc(prefixByteCount);
  prefix.writeUIntBE(bytes.length, 0, prefixByteCount);
  return joinBytes(prefix, bytes);
}

function buildRecord(type, body) {
  return joinBytes([RECORD_TYPES[type]], VERSION, prefixLength(2, body));
}

function buildMessage(type, ...parts) {
  return joinBytes([MESSAGE_TYPES[type]], prefixLength(3, joinBytes(...parts)));
}

/** The pseudorandom function of RFC 5246, section 5. */
function deriveBytes(secret, seed, byteCount) {
  const getHmac = data => createHmac('sha256', secret).update(data).digest();
  let output = Buffer.alloc(0);
  for (
    let block = getHmac(seed);
    output.length < byteCount;
    block = getHmac(block)
  ) {
    output = joinBytes(output, getHmac(joinBytes(block, seed)));
  }
  return output.subarray(0, byteCount);
}

function buildFinished(masterSecret, label, transcript) {
  const digest = createHash('sha256').update(transcript).digest();
  return buildMessage(
    'finished',
    deriveBytes(masterSecret, joinBytes(label, digest), 12),
  );
}

function encryptFirstRecord(keyBlock, message) {
  const sequenceNumber = Buffer.alloc(8);
  const serverKey = keyBlock.subarray(16, 32);
  const nonce = joinBytes(keyBlock.subarray(36, 40), sequenceNumber);
  const header = buildRecord('handshake', message).subarray(
    0,
    RECORD_HEADER_LENGTH,
  );
  const cipher = createCipheriv('aes-128-gcm', serverKey, nonce);
  cipher.setAAD(joinBytes(sequenceNumber, header));
  return buildRecord(
    'handshake',
    joinBytes(
      sequenceNumber,
      cipher.update(message),
      cipher.final(),
      cipher.getAuthTag(),
    ),
  );
}

function readFirstMessage(chunk) {
  return chunk.subarray(
    RECORD_HEADER_LENGTH,
    RECORD_HEADER_LENGTH + chunk.readUInt16BE(3),
  );
}

/** Returns a connection handler that serves chain, whose leaf has an RSA key. */
export function serveWithoutSecureRenegotiation(chain) {
  const serverRandom = randomBytes(32);
  const certificates = chain.map(({ pem }) =>
    prefixLength(3, new X509Certificate(pem).raw),
  );
  const serverMessages = joinBytes(
    buildMessage('serverHello', VERSION, serverRandom, [0], CIPHER_SUITE, [0]),
    buildMessage('certificate', prefixLength(3, joinBytes(...certificates))),
    buildMessage('serverHelloDone'),
  );

  function buildLastRecords(clientHello, keyExchange) {
    const clientRandom = clientHello.subarray(6, 38);
    const premasterSecret = privateDecrypt(
      { key: chain[0].keyPem, padding: constants.RSA_NO_PADDING },
      keyExchange.subarray(6),
    ).subarray(-48);
    const masterSecret = deriveBytes(
      premasterSecret,
      joinBytes('master secret', clientRandom, serverRandom),
      48,
    );
    const keyBlock = deriveBytes(
      masterSecret,
      joinBytes('key expansion', serverRandom, clientRandom),
      40,
    );
    const transcript = joinBytes(clientHello, serverMessages, keyExchange);
    const clientFinished = buildFinished(
      masterSecret,
      'client finished',
      transcript,
    );
    const serverFinished = buildFinished(
      masterSecret,
      'server finished',
      joinBytes(transcript, clientFinished),
    );
    return joinBytes(
      buildRecord('changeCipherSpec', [1]),
      encryptFirstRecord(keyBlock, serverFinished),
    );
  }

  return socket =>
    socket.once('data', helloChunk => {
      socket.write(buildRecord('handshake', serverMessages));
      socket.once('data', keyChunk =>
        socket.write(
          buildLastRecords(
            readFirstMessage(helloChunk),
            readFirstMessage(keyChunk),
          ),
        ),
      );
    });
}
