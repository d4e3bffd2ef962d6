package app

import "vaiven/internal/job"

func (a *App) wireJob() error {
	a.Jobs = &job.Service{}
	return nil
}
