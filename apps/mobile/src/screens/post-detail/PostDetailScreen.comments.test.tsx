import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import type { Comment, CommentInput } from '@/api/generated';
import {
  API_URL,
  createTestUser,
  mockError,
  mockPendingResponse,
  mockServer,
  pressButton,
  renderScreen,
  setOnline,
} from '@/testing';
import { createTestComment, createTestPost, mockPostDetail } from '@/testing/postFixtures';

import { PostDetailScreen } from './PostDetailScreen';

const COMMENTS_URL = `${API_URL}/posts/post-1/comments`;

/** Serves `comments`, and adds each new comment to that array. */
function mockComments(comments: Comment[] = []) {
  mockPostDetail(createTestPost(), comments);
  mockServer.use(
    http.post<never, CommentInput>(COMMENTS_URL, async ({ request }) => {
      comments.unshift(createTestComment({ id: 'new-comment', ...(await request.json()) }));
      return HttpResponse.json(comments[0]);
    }),
  );
}

/** Leaves a write pending. The test must call the returned function, or the write outlives it. */
function mockPendingWrite(method: 'post' | 'delete', url: string) {
  let sendError = () => {};
  const response = new Promise<Response>((resolve) => {
    sendError = () => resolve(HttpResponse.error());
  });
  mockServer.use(http[method](url, () => response));

  return async function endWrite() {
    sendError();
    await screen.findByText(/We can't reach Bellyleaf/);
  };
}

async function renderPost() {
  await renderScreen('PostDetail', PostDetailScreen, { params: { postId: 'post-1' } });
  await screen.findByText('Chickpea curry');
  await waitFor(() => expect(screen.queryByLabelText('Loading comments')).toBeNull());
}

const getInput = () => screen.getByLabelText('Add a comment');
const getSendButton = () => screen.getByRole('button', { name: 'Send comment' });

test('a sent comment is listed and leaves the field empty', async () => {
  mockComments();
  await renderPost();

  await userEvent.paste(getInput(), 'Looks great');
  await userEvent.press(getSendButton());

  expect(await screen.findByText('Looks great')).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue('');
});

test('a comment is listed before the server responds', async () => {
  mockComments();
  await renderPost();
  const endWrite = mockPendingWrite('post', COMMENTS_URL);

  await userEvent.paste(getInput(), 'Looks great');
  await userEvent.press(getSendButton());

  expect(await screen.findByText('Sending…')).toBeOnTheScreen();
  expect(screen.getByText('Looks great')).toBeOnTheScreen();
  await endWrite();
});

test('a failed comment stays in the field with the reason', async () => {
  mockComments();
  mockServer.use(http.post(COMMENTS_URL, () => HttpResponse.error()));
  await renderPost();

  await userEvent.paste(getInput(), 'Looks great');
  await userEvent.press(getSendButton());

  expect(await screen.findByText(/We can't reach Bellyleaf/)).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue('Looks great');
});

test.each([
  { emojiCount: 300, disabled: false },
  { emojiCount: 301, disabled: true },
])('with $emojiCount emoji, Send has disabled=$disabled', async ({ emojiCount, disabled }) => {
  mockComments();
  await renderPost();

  await userEvent.paste(getInput(), '🥦'.repeat(emojiCount));

  expect(screen.getByRole('button', { name: 'Send comment', disabled })).toBeOnTheScreen();
});

test('Send is disabled offline', async () => {
  mockComments();
  await renderPost();
  await userEvent.paste(getInput(), 'Looks great');

  setOnline(false);

  expect(getSendButton()).toBeDisabled();
});

test('leaving with an unsent comment asks first', async () => {
  mockComments();
  await renderPost();
  await userEvent.paste(getInput(), 'Looks great');

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard your comment?')).toBeOnTheScreen();
});

describe("the user's own comment", () => {
  async function deleteComment() {
    await pressButton(/Options for Sam/);
    await pressButton('Delete comment');
    await pressButton('Delete');
  }

  beforeEach(async () => {
    mockComments([createTestComment({ author: { ...createTestUser(), handle: 'sam' } })]);
    await renderPost();
  });

  test('is removed before the server confirms its deletion', async () => {
    const endWrite = mockPendingWrite('delete', `${API_URL}/comments/comment-1`);

    await deleteComment();

    expect(await screen.findByText(/No comments yet/)).toBeOnTheScreen();
    await endWrite();
  });

  test('returns when its deletion fails', async () => {
    mockError('/comments/comment-1', 500, 'server_error');
    mockPendingResponse('/posts/post-1/comments');

    await deleteComment();

    await screen.findByText('Something went wrong. Please try again.');
    expect(await screen.findByText('Making this tonight!')).toBeOnTheScreen();
  });
});

test('a hidden comment is marked', async () => {
  mockComments([createTestComment({ status: 'hidden' })]);

  await renderPost();

  expect(await screen.findByText('Hidden')).toBeOnTheScreen();
});

test('earlier comments load on request', async () => {
  mockComments();
  mockServer.use(
    http.get(COMMENTS_URL, ({ request }) =>
      HttpResponse.json(
        new URL(request.url).searchParams.has('cursor')
          ? { results: [createTestComment({ id: 'oldest', body: 'First!' })], nextCursor: null }
          : { results: [createTestComment()], nextCursor: 'second-page' },
      ),
    ),
  );
  await renderPost();

  await userEvent.press(screen.getByRole('button', { name: 'Show earlier comments' }));

  expect(await screen.findByText('First!')).toBeOnTheScreen();
});
