import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/use-services';
import type { Job, JobKind } from '../../services/jobs';
import { IconButton } from '../Buttons';
import { ProgressCard } from './ProgressCard';

const JOB_TITLES: Record<JobKind, string> = {
  import: 'Encrypting',
  export: 'Exporting',
  share: 'Preparing to share',
  backup: 'Backing up',
  restore: 'Importing vault',
  check: 'Checking vault',
};

export function JobCards(): ReactElement[] {
  const { jobs } = useStore(useServices().jobs.store);
  return jobs.map((job) => <JobCard key={job.id} job={job} />);
}

function JobCard({ job }: { job: Job }): ReactElement {
  const title = JOB_TITLES[job.kind];
  return (
    <ProgressCard title={title} progress={useStore(job.progress)}>
      <IconButton label={`Cancel ${title.toLowerCase()}`} icon="close" onPress={job.cancelJob} />
    </ProgressCard>
  );
}
