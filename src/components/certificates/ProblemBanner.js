import { getProblemIcon } from '../../domain/certificates/certificateText.js';
import { Banner } from '../ui/Banner.js';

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
