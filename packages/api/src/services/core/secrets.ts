import { createHash, createHmac, randomBytes } from "node:crypto";

export function randomToken(bytes = 16): string {
  return randomBytes(bytes).toString("hex");
}

export function hashOf(value: string | Uint8Array): string {
  return createHash("sha256").update(value).digest("base64url");
}

/** `purpose` keeps a hash made for one use from being good for another. */
export function keyedHashOf(secret: string, purpose: string, value: string): string {
  return createHmac("sha256", secret).update(`${purpose}\n${value}`).digest("base64url");
}
