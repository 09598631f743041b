import { MAX_VISIBLE_TILES, type MeetingParticipant } from '@derkenar/contract';

/** The viewer's own tile ends the first page. */
const FIRST_PAGE_OTHER_COUNT = MAX_VISIBLE_TILES - 1;

/** Keeps tiles still, except that a speaker on a later page replaces whoever has been quiet longest. */
export class TileOrder {
  private otherIds: string[] = [];
  /** From the earliest speaker to the latest. */
  private speakerIds: string[] = [];

  sortParticipants(participants: MeetingParticipant[], speakerId?: string): MeetingParticipant[] {
    const participantsById = new Map(
      participants.filter(({ isSelf }) => !isSelf).map(other => [other.id, other]),
    );
    this.otherIds = [...new Set([...this.otherIds, ...participantsById.keys()])].filter(id =>
      participantsById.has(id),
    );
    if (speakerId) this.promoteSpeaker(speakerId);
    const sorted = this.otherIds.flatMap(id => participantsById.get(id) ?? []);
    sorted.splice(FIRST_PAGE_OTHER_COUNT, 0, ...participants.filter(({ isSelf }) => isSelf));
    return sorted;
  }

  /** Returns the `count` members of `userIds` who spoke last, in their given order. */
  selectLatestSpeakers(userIds: string[], count: number): string[] {
    const latestIds = [...userIds]
      .sort((left, right) => this.speakerIds.indexOf(right) - this.speakerIds.indexOf(left))
      .slice(0, count);
    return userIds.filter(id => latestIds.includes(id));
  }

  private promoteSpeaker(speakerId: string): void {
    this.speakerIds = [...this.speakerIds.filter(id => id !== speakerId), speakerId];
    const speakerIndex = this.otherIds.indexOf(speakerId);
    if (speakerIndex < FIRST_PAGE_OTHER_COUNT) return;
    const replacedId = this.otherIds
      .slice(0, FIRST_PAGE_OTHER_COUNT)
      .reduce((left, right) =>
        this.speakerIds.indexOf(left) < this.speakerIds.indexOf(right) ? left : right,
      );
    this.otherIds[this.otherIds.indexOf(replacedId)] = speakerId;
    this.otherIds[speakerIndex] = replacedId;
  }
}
