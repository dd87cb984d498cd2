import range from "lodash/range";
import union from "lodash/union";

// Fixed schedules in which nobody repeats a partner and byes rotate. All are forms of the circle
// method: seats form a ring, and each partners the seat opposite across an axis that turns.

interface ScheduleSize {
  seatCount: number;
  byeCount: number;
}

function getModulo(value: number, divisor: number): number {
  return ((value % divisor) + divisor) % divisor;
}

/** The last seat is at the centre of the ring, and partners the seat on the axis. */
function getPartnerWithoutByes(seat: number, roundIndex: number, { seatCount }: ScheduleSize) {
  const ringSize = seatCount - 1;
  const axis = roundIndex % ringSize;
  if (seat === ringSize) return axis;
  return seat === axis ? ringSize : getModulo(2 * axis - seat, ringSize);
}

/** The byes are consecutive seats on the axis, and advance by their own number each round. */
function getPartnerAroundByes(seat: number, roundIndex: number, size: ScheduleSize) {
  const { seatCount, byeCount } = size;
  const firstByeSeat = byeCount * roundIndex;
  if (getModulo(seat - firstByeSeat, seatCount) < byeCount) return null;
  return getModulo(2 * firstByeSeat + byeCount - 1 - seat, seatCount);
}

/**
 * Where `byeCount` divides `seatCount`, the same groups sit out together in every cycle.
 * Opposite groups then partner each other, offset by one more seat in each cycle.
 */
function getPartnerAcrossGroups(seat: number, roundIndex: number, size: ScheduleSize) {
  const groupSize = size.byeCount;
  const groupCount = size.seatCount / groupSize;
  const byeGroup = roundIndex % groupCount;
  const group = Math.floor(seat / groupSize);
  if (group === byeGroup) return null;
  const partnerGroup = getModulo(2 * byeGroup - group, groupCount);
  const cycleIndex = Math.floor(roundIndex / groupCount);
  return (
    partnerGroup * groupSize +
    getModulo(seat + (group < partnerGroup ? cycleIndex : -cycleIndex), groupSize)
  );
}

function getPartnerSeat(seat: number, roundIndex: number, size: ScheduleSize): number | null {
  if (size.byeCount === 0) return getPartnerWithoutByes(seat, roundIndex, size);
  if (size.seatCount % size.byeCount === 0) return getPartnerAcrossGroups(seat, roundIndex, size);
  return getPartnerAroundByes(seat, roundIndex, size);
}

function getSeatPairs(roundIndex: number, size: ScheduleSize): [number, number][] {
  return range(size.seatCount).flatMap((seat) => {
    const partnerSeat = getPartnerSeat(seat, roundIndex, size);
    return partnerSeat !== null && seat < partnerSeat ? [[seat, partnerSeat]] : [];
  });
}

/**
 * The partners of `round` (from 1); players left out have a bye. Players are seated so that round 1
 * pairs neighbours in the list and gives the byes to the last.
 */
export function getScheduledPairs<T>(players: T[], byeCount: number, round: number): [T, T][] {
  const size = { seatCount: players.length, byeCount };
  const seatOrder = union(getSeatPairs(0, size).flat(), range(players.length));
  const getPlayer = (seat: number) => players[seatOrder.indexOf(seat)]!;
  return getSeatPairs(round - 1, size).map(([first, second]) => [
    getPlayer(first),
    getPlayer(second),
  ]);
}
