const sumValues = (values) => values.reduce((total, value) => total + value, 0);

/** Two decimals, halves away from zero. toFixed removes the binary error that makes 1.005 * 100 less than 100.5. */
function roundScore(score) {
  return (Math.sign(score) * Math.round(Number(Math.abs(score * 100).toFixed(6)))) / 100 + 0;
}

function computePoints({ kind, optionValues, weight }, answer) {
  if (answer === undefined || kind === 'text') {
    return 0;
  }
  return weight * (optionValues ? sumValues([answer].flat().map((index) => optionValues[index])) : answer);
}

/** Scores the result of `parseAnswers`. Returns `{ score, points }`, with `points` by question id. */
export function scoreAnswers(questions, answers) {
  const points = questions.map((question) => computePoints(question, answers[question.id]));

  return {
    points: Object.fromEntries(questions.map(({ id }, index) => [id, roundScore(points[index])])),
    score: roundScore(sumValues(points)),
  };
}

function computeMaxPoints({ kind, max = Infinity, min = -Infinity, optionValues, required, weight }) {
  if (!weight) {
    return 0;
  }

  const candidates = (optionValues ?? [min, max]).map((value) => value * weight);
  const positiveCandidates = candidates.filter((points) => points > 0);

  if (kind === 'multi_choice' && positiveCandidates.length > 0) {
    return sumValues(positiveCandidates);
  }
  return Math.max(...candidates, required ? -Infinity : 0);
}

/** The highest possible score, or null when a number question leaves it unbounded. */
export function computeMaxScore(questions) {
  const maxScore = sumValues(questions.map(computeMaxPoints));

  return Number.isFinite(maxScore) ? roundScore(maxScore) : null;
}
