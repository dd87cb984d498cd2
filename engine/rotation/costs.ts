/**
 * What a card must not do unless every other card does worse. Each penalty outweighs any sum of
 * those below it and of `COSTS`, so preferences give way before rules, and rules before a court
 * stands empty.
 */
export const PENALTIES = {
  /** Leaving out a player whom "Up first" named. */
  requiredOmission: 1e14,
  /** Taking a third player from behind the top four for a match that is still not proper. */
  extraDeeperViolation: 1e13,
  /** Passing over a player who has reached the mode's `skipLimit`, per earlier skip. */
  overdueSkip: 1e11,
  /** Breaking the mode's rule, per degree of violation. */
  violation: 1e9,
  /** Taking a third player from behind the top four to make a proper match. */
  extraDeeper: 1e8,
  /** Passing a player over a second time where only the mode's rule may. */
  repeatedSkip: 1e7,
  /** Moving a latecomer up the queue. Having met nobody, they would otherwise always be chosen. */
  latecomerJump: 1e6,
};

/**
 * What makes one allowed card worse than another. Only the ratios matter. They trade the figures
 * of `npm run fairness` against each other, so run it after changing any of them.
 */
export const COSTS = {
  /** Two of the four have shared a court. This drives how many people each player meets. */
  met: 40,
  /** Each further match that they shared. It guides small groups, where everyone has met. */
  metAgain: 4,
  /** They were in the same match last time. Left together, they stay adjacent in the queue. */
  metLastMatch: 26,
  /** Each earlier match as partners. Raising it widens the spread of games in small groups. */
  repeatedPartner: 200,
  /** The same for players on a card with open seats, who will be partners one time in three. */
  formerPartners: 70,
  /** Each earlier match of the same four. It outweighs the other preferences together. */
  repeatedFour: 1200,
  /** Each point of level between the teams. Half a point is worth just over one new face. */
  gap: 86,
  /** Added when the gap is over one point, which is worse than a repeated partner. */
  lopsided: 220,

  /** Each turn beyond the fewest on the shortlist. Raising it evens games but lowers variety. */
  extraTurn: 240,
  /** Each game's length by which a player has waited less than the longest. It limits depth. */
  shorterWait: 30,
  /** Passing over a player who has waited beyond their turn, times the excess squared. */
  longWaitSkip: 320,
  /** A player whom "Up next" did not name. It settles near ties in favour of the forecast. */
  notForecast: 3,
  /** A player left at the front with too few of their tier, which leads to a merged match. */
  categoryShortage: 6000,
};

/** The share of the next card's cost that is charged to the card that leaves those players. */
export const LOOKAHEAD_WEIGHTS = {
  /** They will play as they are: they are all who are left, or four who meet the constraints. */
  fixed: 1,
  /** The next card is free to replace two of them. */
  replaceable: 0.1,
};
