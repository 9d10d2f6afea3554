export interface Step {
  startX: number;
  endX: number;
  y: number;
}

/** Builds the SVG path through adjacent `steps`. Equal neighbors share one segment. */
export function buildStepPath(steps: Step[]): string {
  return steps
    .map((step, index) => {
      const start = index === 0 ? `M${step.startX.toFixed(2)} ${step.y.toFixed(2)}` : '';
      const nextStep = steps[index + 1];
      if (nextStep?.y === step.y) {
        return start;
      }
      return `${start}H${step.endX.toFixed(2)}${nextStep ? `V${nextStep.y.toFixed(2)}` : ''}`;
    })
    .join('');
}
