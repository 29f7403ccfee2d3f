import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { connect } from 'node:net';

const NEXT_RELEASE = {
  '/sw.js': (text) => text.replace(/(url:"index\.html",revision:")\w+/, '$1next'),
  '/index.html': (text) => text.replace('<title>Cloud POS', '<title>Next release'),
};

/** Stands in front of the server. After `publish()` it serves the app as a new release with another title. */
export async function startReleaseProxy(serverUrl) {
  const { hostname: host, port } = new URL(serverUrl);
  const sockets = new Set();
  let published = false;

  const proxy = createServer(async (request, response) => {
    const { method, url: path, headers } = request;
    const rewrite = published && NEXT_RELEASE[path.split('?')[0]];
    if (rewrite) {
      const original = await fetch(serverUrl + path);
      response.setHeader('content-type', original.headers.get('content-type'));
      return response.end(rewrite(await original.text()));
    }
    const onward = forward({ host, port, method, path, headers }, (answer) =>
      answer.pipe(response.writeHead(answer.statusCode, answer.headers)),
    );
    return request.pipe(onward).on('error', () => response.destroy());
  });
  proxy.on('connection', (socket) => sockets.add(socket));
  proxy.on('upgrade', ({ url, headers }, socket) => {
    const onward = connect(port, host).on('error', () => socket.destroy());
    onward.write(
      [`GET ${url} HTTP/1.1`, ...Object.entries(headers).map((header) => header.join(': ')), '', ''].join(
        '\r\n',
      ),
    );
    socket.on('error', () => {}).on('close', () => onward.destroy());
    socket.pipe(onward).pipe(socket);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    publish: () => (published = true),
    close() {
      sockets.forEach((socket) => socket.destroy());
      proxy.close();
    },
  };
}
