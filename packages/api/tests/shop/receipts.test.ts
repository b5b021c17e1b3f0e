import { randomUUID } from "node:crypto";
import { readSettings } from "@dish/api/platform/settings";
import { googlePlay } from "@dish/api/platform/stores/google-play";
import { openStores } from "@dish/api/platform/stores/open-stores";
import { storeVerifier } from "@dish/api/platform/stores/store";
import { addMs, DAY_MS, HOUR_MS } from "@dish/domain/time/durations";
import { beforeAll, beforeEach, describe, expect, it, vi } from "vitest";
import { ownersOn } from "../business/owners";
import { certificateIn, hasOpenssl } from "../support/certificates";
import { startTestServer } from "../support/server";
import { tempPaths } from "../support/temp-folder";
import { APP, appleSigner, startPlay } from "./stores";

const server = await startTestServer();
const { ownerOfNewPlace } = ownersOn(server);
const folder = tempPaths()();

const inDays = (days: number) => addMs(server.now(), days * DAY_MS);
const buy = (buyer, receipt: string) =>
  buyer.post("/coins/purchases", { productId: "coins-600", receipt });
const subscribe = (owner, receipt: string) =>
  owner.ok("POST", "/business/subscription", { productId: "owner-monthly", receipt });
const coinsOf = async (person) => (await person.ok("GET", "/account")).coins;
const subscriptionOf = async (owner) => (await owner.ok("GET", "/business")).subscription;

describe.runIf(hasOpenssl)("the App Store", () => {
  let root: ReturnType<typeof certificateIn>;
  let sign: ReturnType<typeof appleSigner>;
  async function useAppStore(more = {}) {
    const settings = { APP_STORE_BUNDLE_ID: APP, APP_STORE_ROOTS: root.cert, ...more };
    server.platform.receiptVerifier = await openStores(readSettings(settings));
  }
  beforeAll(() => {
    root = certificateIn(folder);
    sign = appleSigner(folder, root);
  });
  beforeEach(() => useAppStore());

  const transactionOf = (buyer, fields = {}) => ({
    bundleId: APP,
    environment: "Production",
    transactionId: randomUUID(),
    productId: "coins_600",
    appAccountToken: buyer.id.toUpperCase(),
    ...fields,
  });
  const receiptOf = async (transaction, signer = sign) => `apple:${await signer(transaction)}`;
  const month = (owner, days: number) =>
    transactionOf(owner, { productId: "owner_monthly", expiresDate: +inDays(days) });

  async function notify(notificationType, transaction, { renews = 1, signer = sign } = {}) {
    const data = {
      bundleId: APP,
      signedTransactionInfo: await signer(transaction),
      signedRenewalInfo: await signer({ autoRenewStatus: renews }),
    };
    const signedPayload = await signer({ notificationType, data });
    return (await server.nobody.post("/coins/app-store-notices", { signedPayload })).status;
  }
  const refund = (transaction, options?) =>
    notify("REFUND", { ...transaction, revocationDate: Date.now() }, options);

  it("credits a pack once, by its quantity", async () => {
    const buyer = await server.signUp();
    const transaction = transactionOf(buyer, { quantity: 2 });
    expect((await buy(buyer, await receiptOf(transaction))).body).toEqual({ coins: 1200 });
    expect((await buy(buyer, await receiptOf(transaction))).body.code).toBe("receipt_used");
  });

  it("refuses what is for another app, product or buyer, or is not the store's word", async () => {
    const buyer = await server.signUp();
    const good = transactionOf(buyer);
    const [header, , signature] = (await sign(good)).split(".");
    const receipts = [
      ...[
        { bundleId: "example.other" },
        { productId: "coins_20" },
        { appAccountToken: randomUUID() },
        { appAccountToken: undefined },
        { environment: "Sandbox" },
        { revocationDate: Date.now() },
        { signedDate: Date.now() + 3 * DAY_MS },
      ].map((fields) => receiptOf({ ...good, ...fields })),
      receiptOf(good, appleSigner(folder, certificateIn(folder))),
      receiptOf(good, appleSigner(folder, root, { asDeveloper: true })),
      `apple:${header}.${(await sign({ ...good, quantity: 9 })).split(".")[1]}.${signature}`,
      ...["apple:nothing", "google:a-store-that-is-off", "local-1"],
    ];
    for (const [index, receipt] of (await Promise.all(receipts)).entries()) {
      expect((await buy(buyer, receipt)).body.code, `case ${index}`).toBe("receipt_refused");
    }
    expect((await buy(buyer, await receiptOf(good))).status).toBe(201);
  });

  it("takes a sandbox purchase where the operator allows those", async () => {
    await useAppStore({ ALLOW_SANDBOX_RECEIPTS: "true" });
    const buyer = await server.signUp();
    const receipt = await receiptOf(transactionOf(buyer, { environment: "Sandbox" }));
    expect((await buy(buyer, receipt)).status).toBe(201);
  });

  it("takes back what is left of a refunded pack, once, and only on the store's word", async () => {
    const buyer = await server.signUp();
    const transaction = transactionOf(buyer);
    await buy(buyer, await receiptOf(transaction));
    await buyer.ok("POST", "/coins/spend", { kind: "premium", period: "week" });
    expect(await refund(transaction, { signer: appleSigner(folder, certificateIn(folder)) })).toBe(
      400,
    );
    expect(await coinsOf(buyer)).toBe(400);

    expect(await refund(transaction)).toBe(204);
    const [entry] = await buyer.items("/account/coin-transactions");
    expect(entry).toMatchObject({ kind: "reversal", delta: -400, balanceAfter: 0 });
    await buy(buyer, await receiptOf(transactionOf(buyer)));
    await refund(transaction);
    expect(await coinsOf(buyer)).toBe(600);
  });

  it("refuses a receipt that was kept back until after its refund", async () => {
    const buyer = await server.signUp();
    const transaction = transactionOf(buyer);
    await refund(transaction);
    expect((await buy(buyer, await receiptOf(transaction))).body.code).toBe("receipt_used");
  });

  it("follows a subscription through renewal, cancellation and refunds, in any order", async () => {
    const { owner } = await ownerOfNewPlace();
    const [first, second] = [month(owner, 30), month(owner, 60)];
    await subscribe(owner, await receiptOf(first));
    await notify("DID_CHANGE_RENEWAL_STATUS", second, { renews: 0 });
    await notify("SUBSCRIBED", first);
    expect(await subscriptionOf(owner)).toMatchObject({
      status: "cancelled",
      renewsAt: inDays(60).toISOString(),
    });

    await refund(second);
    await notify("DID_RENEW", second);
    expect((await subscriptionOf(owner)).renewsAt).toBe(inDays(30).toISOString());
    await refund(first);
    expect((await subscriptionOf(owner)).inForce).toBe(false);
  });

  it("accepts, and ignores, the renewal of a closed account", async () => {
    const { owner } = await ownerOfNewPlace();
    await subscribe(owner, await receiptOf(month(owner, 30)));
    await owner.ok("DELETE", "/account");
    expect(await notify("DID_RENEW", month(owner, 60))).toBe(204);
  });
});

describe("Google Play", async () => {
  const play = await startPlay();
  beforeEach(() => {
    const google = googlePlay({ ...play.options, allowSandbox: false });
    server.platform.receiptVerifier = storeVerifier({ google });
  });

  const packOf = (buyer, fields = {}) => ({
    purchaseStateContext: { purchaseState: "PURCHASED" },
    obfuscatedExternalAccountId: buyer.id,
    productLineItem: [{ productId: "coins_600", productOfferDetails: { quantity: 1 } }],
    ...fields,
  });
  function sell(answer: unknown, token = randomUUID()) {
    play.answers.set(`productsv2/tokens/${token}`, answer);
    return `google:${token}`;
  }
  async function anHourLater() {
    server.advance(HOUR_MS);
    await server.sweep();
    await server.sweep();
  }

  it("refuses what is unpaid, a test, unknown, or for another product or buyer", async () => {
    const buyer = await server.signUp();
    const receipts = [
      { purchaseStateContext: { purchaseState: "PENDING" } },
      { purchaseStateContext: { purchaseState: "CANCELLED" } },
      { testPurchaseContext: { fopType: "TEST" } },
      { obfuscatedExternalAccountId: randomUUID() },
      { productLineItem: [{ productId: "coins_20" }] },
    ].map((fields) => sell(packOf(buyer, fields)));
    for (const receipt of [...receipts, "google:unknown", "google:../../voidedpurchases"]) {
      expect((await buy(buyer, receipt)).body.code, receipt).toBe("receipt_refused");
    }
  });

  it("keeps a purchase for later while Play is down", async () => {
    const buyer = await server.signUp();
    const token = randomUUID();
    expect((await buy(buyer, sell(503, token))).status).toBe(503);
    expect((await buy(buyer, sell(packOf(buyer), token))).body).toEqual({ coins: 600 });
  });

  it("holds up nobody else while Play is slow", async () => {
    const [buyer, other] = [await server.signUp(), await server.signUp()];
    const token = randomUUID();
    let answer = (_purchase: unknown) => {};
    const buying = buy(buyer, sell(new Promise((resolve) => (answer = resolve)), token));
    await vi.waitUntil(() => play.asked.at(-1)?.endsWith(token));
    await other.ok("PATCH", "/account", { usageStats: true });
    answer(packOf(buyer));
    expect((await buying).status).toBe(201);
  });

  it("learns of a refunded pack within the hour, from any page", async () => {
    const buyer = await server.signUp();
    const purchaseToken = randomUUID();
    await buy(buyer, sell(packOf(buyer), purchaseToken));
    play.answers.set("voidedpurchases?type=1", { tokenPagination: { nextPageToken: "more" } });
    play.answers.set("voidedpurchases?type=1&token=more", { voidedPurchases: [{ purchaseToken }] });
    await anHourLater();
    expect(await coinsOf(buyer)).toBe(0);
  });

  it("asks about a subscription until it ends, and takes back a refunded renewal", async () => {
    const { owner } = await ownerOfNewPlace();
    const report = (state: string, orderId: string, expiryTime: Date) =>
      play.answers.set("subscriptionsv2/tokens/plan", {
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
        externalAccountIdentifiers: { obfuscatedExternalAccountId: owner.id },
        lineItems: [
          {
            productId: "owner_monthly",
            expiryTime,
            latestSuccessfulOrderId: orderId,
            autoRenewingPlan: { autoRenewEnabled: true },
          },
        ],
      });
    report("ACTIVE", "GPA.1", inDays(30));
    await subscribe(owner, "google:plan");

    server.advance(30 * DAY_MS);
    await server.sweep();
    expect((await subscriptionOf(owner)).status).toBe("active");
    report("ACTIVE", "GPA.1..0", inDays(30));
    await anHourLater();
    expect((await subscriptionOf(owner)).renewsAt).toBe(inDays(30).toISOString());

    report("EXPIRED", "GPA.1..0", server.now());
    play.answers.set("voidedpurchases?type=1", {
      voidedPurchases: [{ purchaseToken: "plan", orderId: "GPA.1..0" }],
    });
    server.advance(DAY_MS);
    await anHourLater();
    expect((await subscriptionOf(owner)).inForce).toBe(false);
    play.asked.length = 0;
    await anHourLater();
    expect(play.asked).toEqual(["voidedpurchases?type=1"]);
  });
});
