import { omit } from 'lodash-es';
import { MAX_PAYLOAD_BYTES, parseCommand } from '../../../../src/domain/remote/parseCommand';
import validCommands from '../../../fixtures/remote/validCommands.json';

const [{ command: sortOut }] = validCommands;

const parseFields = (fields, origin = 'watch') =>
  parseCommand({ deliveryId: 'd1', origin, payload: JSON.stringify(fields) });

test.each(validCommands)('reads $name', ({ origin, command }) => {
  expect(parseFields(command, origin)).toMatchObject({ ...omit(command, 'version'), origin });
});

test('ignores unknown fields', () => {
  const fields = { ...sortOut, extra: 1, song: { ...sortOut.song, inLibrary: true } };

  expect(parseFields(fields)).toEqual(parseFields(sortOut));
});

test('reads a null song as an absent one', () => {
  expect(parseFields({ ...sortOut, song: null }, 'voice')).toMatchObject({ type: 'sortOut' });
});

test.each([
  [MAX_PAYLOAD_BYTES, 'sortOut'],
  [MAX_PAYLOAD_BYTES + 1, 'invalid'],
])('reads a payload of %i UTF-8 bytes as %s, and keeps its commandId', (byteCount, type) => {
  const fields = { ...sortOut, padding: '夜'.repeat(5000) };
  fields.padding += 'x'.repeat(byteCount - Buffer.byteLength(JSON.stringify(fields)));

  expect(parseFields(fields)).toMatchObject({ type, commandId: sortOut.commandId });
});
