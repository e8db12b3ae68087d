import { createServer, type ServerResponse } from "node:http";

/** A species lookup on loopback whose answer the test chooses. */
export async function startLookupServer() {
  const http = createServer((request, response) => {
    server.queries.push(new URL(request.url!, "http://localhost").searchParams.get("q")!);
    server.answer(response);
  });
  await new Promise<void>((ready) => http.listen(0, "127.0.0.1", ready));
  const server = {
    address: `http://127.0.0.1:${http.address().port}/species`,
    queries: [] as string[],
    answer: (response: ServerResponse): unknown => response.end("[]"),
    stop() {
      http.closeAllConnections();
      return new Promise((closed) => http.close(closed));
    },
  };
  return server;
}
