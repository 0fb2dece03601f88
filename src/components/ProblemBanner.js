import { getProblemIcon } from '../domain/certificateText.js';
import { Banner } from './Banner.js';

/** problem is an item of describeProblems(certificate). */
export function ProblemBanner({ problem }) {
  return (
    <Banner
      tone={problem.severity}
      icon={getProblemIcon(problem.code)}
      title={problem.title}
      message={problem.hint}
    />
  );
}
