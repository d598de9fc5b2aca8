// ─── simulatedTimelineScreen ─────────────────────────────────────────────────
// An open conversation without React: the real timeline, viewport and read tracker on a list of calculated geometry.

import { clamp, sumBy } from 'es-toolkit';
import { ReadTracker } from '@/services/conversations/readTracker';
import { ANCHOR_MARGIN, findAnchorIndex, ListViewport } from '@/services/messages/listViewport';
import { buildTimelineRows } from '@/services/messages/timelineRows';

export const READER_ID = 'reader';
export const VIEWPORT_HEIGHT = 600;
const FRAME_INTERVAL_MS = 100;
const SETTLING_FRAME_COUNT = 4;

const getRowHeight = ({ message }) => 40 + 20 * message.text.split('\n').length;

export class SimulatedTimelineScreen {
  rows = [];
  offset = 0;
  isVisible = true;

  private viewport = null;

  /** `onPassed` receives the ids of the rows that were on screen or that the user scrolled over. */
  constructor(
    history,
    readState,
    savePosition,
    private readonly onPassed,
  ) {
    this.timeline = history.getTimeline(null);
    this.revision = this.timeline.store.getState().anchor.revision;
    const isCounted = ({ authorId, deletedAt }) => authorId !== READER_ID && deletedAt === null;
    this.tracker = new ReadTracker({ timeline: this.timeline, isCounted, savePosition }, readState);
    this.releaseFunctions = [history.retainListener(), this.timeline.retainView(), this.tracker.observeTimeline()];
  }

  async openTimeline(messageId) {
    if (messageId && !(await this.timeline.moveToTarget({ type: 'message', messageId }))) return;
    const moveToOpeningPosition = () => this.timeline.moveToReadPosition(this.tracker.store.getState().openingPosition);
    this.releaseFunctions.push(
      this.tracker.store.subscribe(
        (state, previous) => state.openingPosition !== previous.openingPosition && moveToOpeningPosition(),
      ),
    );
    await moveToOpeningPosition();
  }

  closeTimeline() {
    for (const release of this.releaseFunctions) release();
  }

  listVisibleIds() {
    return this.listIdsBetween(this.offset, this.offset + VIEWPORT_HEIGHT);
  }

  scrollBy(distance) {
    if (!this.viewport || !this.isVisible) return;
    const startOffset = this.offset;
    this.scrollTo(startOffset + distance);
    this.onPassed(this.listIdsBetween(Math.min(startOffset, this.offset), Math.max(startOffset, this.offset)));
  }

  async renderFrames() {
    for (let frameIndex = 0; frameIndex < SETTLING_FRAME_COUNT; frameIndex += 1) {
      this.renderFrame();
      await jest.advanceTimersByTimeAsync(FRAME_INTERVAL_MS);
    }
    this.renderFrame();
  }

  private getRowOffset = (index) => (this.rowOffsets[index] ??= sumBy(this.rows.slice(0, index), getRowHeight));

  private getMaxOffset() {
    return Math.max(0, this.getRowOffset(this.rows.length) - VIEWPORT_HEIGHT);
  }

  private getLayout() {
    return { rows: this.rows, offset: this.offset, viewportHeight: VIEWPORT_HEIGHT, getRowOffset: this.getRowOffset };
  }

  private listIdsBetween(startOffset, endOffset) {
    return this.rows
      .filter((_row, index) => this.getRowOffset(index + 1) > startOffset && this.getRowOffset(index) < endOffset)
      .map(({ message }) => message.id);
  }

  private scrollTo = (offset) => {
    const previousOffset = this.offset;
    this.offset = clamp(offset === 'end' ? Infinity : offset, 0, this.getMaxOffset());
    if (this.offset !== previousOffset) this.viewport.trackScroll(this.getLayout(), this.timeline.store.getState());
  };

  private renderFrame() {
    const state = this.timeline.store.getState();
    const isMounting = state.anchor.revision !== this.revision;
    if (!state.messages || (!this.viewport && !isMounting)) return;
    const [topId] = this.listVisibleIds();
    const findTopIndex = () => this.rows.findIndex(({ message }) => message.id === topId);
    const topInset = topId ? this.offset - this.getRowOffset(findTopIndex()) : 0;
    const isResized = state.messages !== this.messages;
    this.messages = state.messages;
    if (isResized) [this.rows, this.rowOffsets] = [buildTimelineRows(state.messages, [], undefined, null), []];

    if (isMounting) {
      this.revision = state.anchor.revision;
      const onOverflow = (position) => this.tracker.moveDivider(position);
      this.viewport = new ListViewport({ userId: READER_ID, scrollTo: this.scrollTo, onOverflow }, state, this.rows);
      const anchorIndex = findAnchorIndex(this.rows, READER_ID, state.anchor.target);
      this.offset = clamp(
        anchorIndex < 0 ? Infinity : this.getRowOffset(anchorIndex) - ANCHOR_MARGIN,
        0,
        this.getMaxOffset(),
      );
    } else this.scrollTo(findTopIndex() < 0 ? this.offset : this.getRowOffset(findTopIndex()) + topInset);
    if (isMounting || isResized) this.viewport.followEnd(this.getLayout());

    if (this.isVisible) this.onPassed(this.listVisibleIds());
    this.tracker.setViewport(this.isVisible ? this.viewport.measureViewport(this.getLayout(), state) : null);
    if (this.offset < VIEWPORT_HEIGHT / 2) void this.timeline.loadPage('older');
    if (this.getMaxOffset() - this.offset < VIEWPORT_HEIGHT / 2) void this.timeline.loadPage('newer');
  }
}
