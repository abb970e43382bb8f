import { createHash } from 'node:crypto';
import { readLibraryFile } from './readLibraryFile.mjs';

/** Serves `filePath` as `/library-file.json`: `{ libraryId, library }`, or null without a path. */
export function createLibraryFilePlugin(filePath) {
  return {
    name: 'library-file',
    configureServer(server) {
      let responseBody = 'null';
      if (filePath) {
        const library = readLibraryFile(filePath);
        const libraryId = createHash('sha256').update(JSON.stringify(library)).digest('hex');
        responseBody = JSON.stringify({ libraryId, library });
      }
      server.middlewares.use('/library-file.json', (request, response) => {
        response.setHeader('Content-Type', 'application/json').end(responseBody);
      });
    },
  };
}
