declare module "roundrobin" {
  /** Returns the rounds of a schedule in which each pair of `entrants` meets once. */
  export default function createSchedule<T>(count: number, entrants: T[]): [T, T][][];
}
