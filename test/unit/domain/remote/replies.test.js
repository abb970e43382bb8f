import { camelCase } from 'lodash-es';
import { createReply, getReplyTitle } from '../../../../src/domain/remote/replies';
import replies from '../../../fixtures/remote/replies.json';

const OUTCOME_BY_STATUS = { queued: 'queuedOffline', failed: 'writeFailed' };

test.each(replies)('creates the reply $name', ({ reply }) => {
  const { commandId, status, isPro, fireAt, nowPlaying } = reply;
  const outcome = OUTCOME_BY_STATUS[status] ?? camelCase(status);
  const type = nowPlaying ? 'nowPlaying' : 'sortOut';
  const title = status === 'not_in_library' ? 'Tin Roof Rain' : 'Slow Static';
  const fields = { commandId, outcome, type, title, isPro, fireAt, nowPlaying };

  expect(createReply({ ...fields, provider: 'appleMusic' })).toEqual(reply);
});

test('names a song without a title Untitled', () => {
  expect(getReplyTitle({ title: ' ' })).toBe('Untitled');
});

test('shortens a long title without splitting a character', () => {
  expect(getReplyTitle({ title: '🌙'.repeat(200) })).toBe(`${'🌙'.repeat(99)}…`);
});
