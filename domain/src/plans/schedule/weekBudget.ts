import type { WorkoutSport } from '../../records';
import { roundDownToStep } from '../arithmetic';
import type { Session } from './scheduledWeek';

/** Allocates a week's minutes, so that neither the week, its running nor a day exceeds its limit. */
export class WeekBudget {
  private readonly minutesBySport = { swim: 0, bike: 0, run: 0, strength: 0 };
  private readonly minutesByDayOffset = new Map<number, number>();

  constructor(
    private remainingMin: number,
    private readonly runLimitMin: number,
  ) {}

  getSportMinutes(sport: WorkoutSport): number {
    return this.minutesBySport[sport];
  }

  hasCapacity(session: Session, minutes: number): boolean {
    return minutes <= this.getCapacityMin(session);
  }

  /** Adds all of `minutes` to `session` and returns true, or adds nothing and returns false. */
  tryExtend(session: Session, minutes: number): boolean {
    if (!this.hasCapacity(session, minutes)) return false;
    session.durationMin += minutes;
    this.remainingMin -= minutes;
    this.minutesBySport[session.sport] += minutes;
    this.minutesByDayOffset.set(session.day.offset, this.getDayMinutes(session) + minutes);
    return true;
  }

  /** Extends `session` towards `durationMin`, up to the remaining capacity. */
  extendTo(session: Session, durationMin: number): void {
    const minutes = Math.min(durationMin - session.durationMin, this.getCapacityMin(session));
    if (minutes > 0) this.tryExtend(session, roundDownToStep(minutes));
  }

  private getDayMinutes({ day }: Session): number {
    return this.minutesByDayOffset.get(day.offset) ?? 0;
  }

  private getCapacityMin(session: Session): number {
    const dayCapacityMin = session.day.maxMin - this.getDayMinutes(session);
    const runCapacityMin =
      session.sport === 'run' ? this.runLimitMin - this.minutesBySport.run : Infinity;
    return roundDownToStep(Math.min(this.remainingMin, dayCapacityMin, runCapacityMin));
  }
}
