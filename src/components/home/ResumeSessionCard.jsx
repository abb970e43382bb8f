import { useNavigation } from '@react-navigation/native';
import { Card, EmptyState } from '../ui';
import { SourceHeroCard } from './SourceHeroCard';

const HEADINGS = { resume: 'Continue sorting', first: 'Start here', next: 'Up next' };

/** `suggestion` is the result of `suggestSource`. */
export function ResumeSessionCard({ suggestion }) {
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

  const { kind, source, title, coverSong, songCount } = suggestion;
  const isResume = kind === 'resume';
  return (
    <SourceHeroCard
      heading={HEADINGS[kind]}
      title={title}
      song={coverSong}
      songCount={songCount}
      actionLabel={isResume ? 'Resume' : 'Start'}
      onPress={() => navigation.navigate('Swipe', isResume ? undefined : { source })}
    />
  );
}
