import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Post } from '@/api/generated';
import { mockNoContent, renderScreen } from '@/testing';
import { createTestPost, mockFeed } from '@/testing/postFixtures';

import { FeedScreen } from './FeedScreen';

const mockRenderedPostIds = new Set<string>();

// Every render of a card renders its ReactionBar. A Profiler outside the memoized card would also
// report the renders that the card skips.
jest.mock('@/components/post/ReactionBar', () => {
  const { Profiler } = jest.requireActual('react');
  const { ReactionBar } = jest.requireActual('@/components/post/ReactionBar');
  return {
    ReactionBar: (props: { post: Post }) => (
      <Profiler id={props.post.id} onRender={(postId: string) => mockRenderedPostIds.add(postId)}>
        <ReactionBar {...props} />
      </Profiler>
    ),
  };
});

// Jest has no layout, so FlashList receives the dimensions of a phone and of a card.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 470 }),
}));

async function renderLongFeed() {
  mockFeed(
    Array.from({ length: 1000 }, (_, index) =>
      createTestPost({ id: `post-${index}`, counts: { comments: 0, saves: index * 10, wants: 0 } }),
    ),
  );
  await renderScreen('Feed', FeedScreen);
  await screen.findByLabelText('Save, 20');
}

test('a feed of 1,000 posts mounts at most 10 cards', async () => {
  await renderLongFeed();

  expect(screen.getAllByLabelText('Post options').length).toBeLessThanOrEqual(10);
});

test('a reaction renders one card', async () => {
  const requests = mockNoContent('/posts/post-1/reactions/save');
  await renderLongFeed();
  mockRenderedPostIds.clear();

  await userEvent.press(screen.getByLabelText('Save, 10'));

  await screen.findByLabelText('Save, 11');
  await waitFor(() => expect(requests).toHaveLength(1));
  expect([...mockRenderedPostIds]).toEqual(['post-1']);
});
