import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { OnboardingPage } from '../components/onboarding/OnboardingPage';
import { listOnboardingPages } from '../components/onboarding/onboardingPages';
import { PageIndicator } from '../components/onboarding/PageIndicator';
import { usePager } from '../components/onboarding/usePager';
import { WordmarkHeader } from '../components/onboarding/WordmarkHeader';
import { BottomBar, Button, FadeInView, Screen } from '../components/ui';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { requestAccess } from '../store/access/requestAccess';
import { selectCapabilities } from '../store/app/appSelectors';
import { spacing } from '../theme';

export function OnboardingScreen() {
  const dispatch = useDispatch();
  const { width } = useWindowDimensions();
  const pages = listOnboardingPages(useSelector(selectCapabilities));
  const { pageIndex, showPage, scrollViewProps } = usePager(width);
  const accessRequest = useAsyncAction(() => dispatch(requestAccess()));
  const lastPageIndex = pages.length - 1;
  const isLastPage = pageIndex === lastPageIndex;
  useAnnouncement(`${pages[pageIndex].title}. ${pages[pageIndex].message}`, {
    announcesOnMount: false,
  });

  return (
    <Screen testID="onboarding">
      <WordmarkHeader>
        {!isLastPage && (
          <Button
            variant="text"
            label="Skip"
            onPress={() => showPage(lastPageIndex)}
            testID="onboarding-skip"
          />
        )}
      </WordmarkHeader>
      <FadeInView style={styles.pager}>
        <ScrollView {...scrollViewProps} testID="onboarding-pager">
          {pages.map((page, index) => (
            <OnboardingPage
              key={page.title}
              page={page}
              width={width}
              isCurrent={index === pageIndex}
            />
          ))}
        </ScrollView>
      </FadeInView>
      <BottomBar>
        <PageIndicator pageIndex={pageIndex} pageCount={pages.length} />
        {isLastPage ? (
          // App Review rejects "Allow" on a button that precedes the system's prompt.
          <Button
            label="Continue"
            isLoading={accessRequest.isRunning}
            onPress={accessRequest.runAction}
            style={styles.action}
            testID="allow-access-button"
          />
        ) : (
          <Button
            label="Next"
            onPress={() => showPage(pageIndex + 1)}
            style={styles.action}
            testID="onboarding-next"
          />
        )}
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  action: { marginHorizontal: spacing.screen },
});
