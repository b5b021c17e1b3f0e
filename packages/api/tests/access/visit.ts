import { createClient } from "../support/client";
import { picture } from "../support/pictures";

/** Makes a stop's request, as nobody or with a session token. */
export async function visit(server, token, { route, params = {}, query, body }) {
  const [method, template] = route.split(" ");
  const path = template.replace(/{(\w+)}/g, (_, name) => params[name]);
  const client = createClient(server.url, token);
  if (route === "POST /media") return client.sendFile(await picture());
  return client.send(method, query ? `${path}?${new URLSearchParams(query)}` : path, body);
}
