import { invert } from 'lodash-es';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { DECIDED_LABELS } from '../../domain/formatting/songLabels';
import { REVIEW_STATUS } from '../../domain/library/reviewIndex';
import { selectToday } from '../../store/app/appSelectors';
import { DECISION_STYLES } from '../song/decisionStyles';
import { StoreLinkButton } from '../song/StoreLinkButton';
import { getSongSubtitle } from './getSongSubtitle';
import { SelectableSongRow } from './SelectableSongRow';
import { useIsPreviewed } from './useIsPreviewed';

const DECISION_TYPE_BY_STATUS = invert(REVIEW_STATUS);

function getStatusNote(status) {
  const type = DECISION_TYPE_BY_STATUS[status];
  return DECISION_STYLES[type] && { ...DECISION_STYLES[type], text: DECIDED_LABELS[type] };
}

export const SongListRow = memo(function SongListRow({ status, orderKey, ...rowProps }) {
  const today = useSelector(selectToday);
  const isPreviewed = useIsPreviewed(rowProps.song);
  return (
    <SelectableSongRow
      subtitle={getSongSubtitle(rowProps.song, orderKey, today)}
      note={getStatusNote(status)}
      {...rowProps}
    >
      {isPreviewed && <StoreLinkButton song={rowProps.song} />}
    </SelectableSongRow>
  );
});
