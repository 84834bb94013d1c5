// Serves the app's web export to the browser tests. Usage: serveApp.js <directory> <port>
import express from 'express';

const [directory, port] = process.argv.slice(2);

express()
  .get('/status', (_request, response) => response.send('running'))
  .use(express.static(directory))
  // Every other path is a deep link, which the app resolves.
  .use((_request, response) => response.sendFile('index.html', { root: directory }))
  .listen(Number(port), 'localhost');
