import { useNavigation } from '@react-navigation/native';
import { getSessionTitle } from '../../domain/formatting/getSourceTitle';
import { Card, EmptyState } from '../ui';
import { SourceHeroCard } from './SourceHeroCard';

const HEADINGS = { resume: 'Continue sorting', first: 'Start here', next: 'Up next' };

export function ResumeSessionCard({ content }) {
  const { suggestion } = content;
  const navigation = useNavigation();
  if (!suggestion) {
    return (
      <Card>
        <EmptyState
          illustration="allSorted"
          illustrationSize={150}
          title="Every song is sorted"
          message="New songs will appear here as you add them."
          testID="all-sorted"
        />
      </Card>
    );
  }

  const { kind, source, coverSong, songCount } = suggestion;
  const isResume = kind === 'resume';
  return (
    <SourceHeroCard
      heading={HEADINGS[kind]}
      title={getSessionTitle(content, suggestion)}
      song={coverSong}
      songCount={songCount}
      actionLabel={isResume ? 'Resume' : 'Start'}
      onPress={() => navigation.navigate('Swipe', isResume ? undefined : { source })}
    />
  );
}
