import {
  CryptoDigestAlgorithm,
  CryptoEncoding,
  digestStringAsync,
  getRandomBytes,
  randomUUID,
} from "expo-crypto";
import type { Cryptography } from "../types";

const ALGORITHMS = { MD5: CryptoDigestAlgorithm.MD5, "SHA-256": CryptoDigestAlgorithm.SHA256 };
const ENCODINGS = { base64: CryptoEncoding.BASE64, hex: CryptoEncoding.HEX };

export const cryptography: Cryptography = {
  computeDigest: (algorithm, text, encoding) =>
    digestStringAsync(ALGORITHMS[algorithm], text, { encoding: ENCODINGS[encoding] }),
  createUuid: randomUUID,
  getRandomBytes,
};
