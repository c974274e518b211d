/**
 * Lengths are in torsos (about half a metre) and speeds in torsos a second, so they hold near and
 * far. Checked on GMDCSA24 (Alam, Sufian, Dutta, Leo and Hameed, doi:10.5281/zenodo.12921216, MIT).
 */
export const LIMITS = {
  /** Lying down from sitting lowers the shoulders by 1, and falling off a chair by nearly 2. */
  floorDrop: 1.35,
  floorSpeed: 1.1,
  /** How far above the place of the feet a torso can seem to lie. A bed is 1 or more. */
  floorHeight: 0.75,
  collapseDrop: 0.8,
  collapseSpeed: 1.4,
  /** The whole trunk in nearly free fall, which nobody does to sit down. */
  crashSpeed: 2.8,
  vanishSpeed: 1.6,
  /** Shoulders above hips. */
  flatRise: 0.35,
  uprightRise: 0.65,
  /** Shoulders above the base. */
  clearance: 0.68,
  /** Shoulders above the hand that holds them up. */
  straightArm: 0.8,
  /** How far the torso may shift and still be in place. */
  stillness: 0.4,
}

export type Limits = typeof LIMITS
