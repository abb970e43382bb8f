import { attempt, isError, sortBy } from 'lodash-es';
import { forEachInSlices } from '../domain/timeSlicing';
import { decodeChange, encodeChange } from './changeLines';
import { JOURNAL_PREFIX, listKeysWithPrefix } from './storageKeys';

// Appending rewrites the last page, so this length bounds the cost of a swipe.
const MAX_PAGE_LENGTH = 16384;

// Without this last line, a page that was cut after a change would pass for a whole one.
const END_LINE = 'end';

/**
 * The append-only record of decisions, usage and swipe progress. A change is one line and one
 * `setItem` call, so its parts are durable together or not at all.
 */
export function createJournal(keyValueStorage, quarantine) {
  let lastPageNumber = 0;
  let lastPageText = '';
  let lineCount = 0;

  const getPageKey = pageNumber => JOURNAL_PREFIX + pageNumber;

  function listPageNumbers() {
    const keys = listKeysWithPrefix(keyValueStorage, JOURNAL_PREFIX);
    return sortBy(keys.map(key => Number(key.slice(JOURNAL_PREFIX.length))));
  }

  function writePage(pageNumber, text) {
    keyValueStorage.setItem(getPageKey(pageNumber), `${text}\n${END_LINE}`);
  }

  function writeLastPage(pageNumber, text) {
    writePage(pageNumber, text);
    lastPageNumber = pageNumber;
    lastPageText = text;
  }

  /** Returns the number of the page that the next change starts. */
  function closeLastPage() {
    if (lastPageText !== '') {
      lastPageNumber += 1;
      lastPageText = '';
    }
    return lastPageNumber;
  }

  const removePage = pageNumber => keyValueStorage.removeItem(getPageKey(pageNumber));

  return {
    /** Counts the lines that the next launch would replay. */
    getLineCount: () => lineCount,

    /** Passes each readable change to `visitChange`, oldest first. Resolves to the damaged pages. */
    async replayChanges(visitChange) {
      const damagedPages = [];
      lineCount = 0;
      const replayPage = pageNumber => {
        const text = keyValueStorage.getItem(getPageKey(pageNumber)) ?? '';
        const lines = text.split('\n');
        const isWhole = lines[lines.length - 1] === END_LINE;
        if (isWhole) {
          lines.pop();
        }
        const readableLines = lines.filter(
          line => !isError(attempt(() => visitChange(decodeChange(line)))),
        );
        lineCount += readableLines.length;
        const isDamaged = !isWhole || readableLines.length < lines.length;
        if (isDamaged) {
          damagedPages.push({ pageNumber, text, readableLines });
        }
        // A damaged page is never appended to, because repairing it would drop the new lines.
        lastPageNumber = isDamaged ? pageNumber + 1 : pageNumber;
        lastPageText = isDamaged ? '' : text.slice(0, -END_LINE.length - 1);
      };
      await forEachInSlices(listPageNumbers(), replayPage, 1);
      return damagedPages;
    },

    repairPage({ pageNumber, text, readableLines }) {
      quarantine.addItem(getPageKey(pageNumber), text);
      if (readableLines.length > 0) {
        writePage(pageNumber, readableLines.join('\n'));
      } else {
        removePage(pageNumber);
      }
    },

    appendChange(change) {
      const line = encodeChange(change);
      if (lastPageText === '') {
        writeLastPage(lastPageNumber, line);
      } else if (lastPageText.length + line.length < MAX_PAGE_LENGTH) {
        writeLastPage(lastPageNumber, `${lastPageText}\n${line}`);
      } else {
        writeLastPage(lastPageNumber + 1, line);
      }
      lineCount += 1;
    },

    /**
     * Replaces every page with a snapshot. `writeSnapshot(addChange)` restates the whole state, each
     * part as it is at that moment, and other changes may be appended meanwhile. The old pages go
     * only afterwards, oldest first, so an interruption at any point replays to the same state.
     */
    async compactPages(writeSnapshot) {
      const firstPageNumber = closeLastPage();
      const oldLineCount = lineCount;
      const snapshotPageNumbers = [];
      try {
        await writeSnapshot(change => {
          const pageNumber = closeLastPage();
          writeLastPage(pageNumber, encodeChange(change));
          snapshotPageNumbers.push(pageNumber);
          closeLastPage();
        });
      } catch (error) {
        // On a full disk, half a snapshot would take the space that the next swipe needs.
        snapshotPageNumbers.forEach(removePage);
        throw error;
      }
      const oldPageNumbers = listPageNumbers().filter(pageNumber => pageNumber < firstPageNumber);
      await forEachInSlices(oldPageNumbers, removePage, 1);
      lineCount += snapshotPageNumbers.length - oldLineCount;
    },

    /** Voids every earlier change in one write. `removeVoidedPages` then deletes their text. */
    resetChanges(actionsUsedByDate) {
      writeLastPage(closeLastPage(), encodeChange({ isReset: true, actionsUsedByDate }));
      lineCount = 1;
    },

    removeVoidedPages() {
      listPageNumbers()
        .filter(pageNumber => pageNumber < lastPageNumber)
        .forEach(removePage);
    },
  };
}
