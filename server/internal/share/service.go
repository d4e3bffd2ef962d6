// Package share issues public tracking links and renders their page.
package share

import (
	"context"
	"crypto/rand"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/apperror"
	"vaiven/internal/clock"
	"vaiven/internal/db"
	"vaiven/internal/i18n"
	"vaiven/internal/job"
)

const lifetimeAfterJobEnd = time.Hour

// ErrJobEnded means that a link was requested for a job with a final status.
var ErrJobEnded = apperror.New(apperror.Conflict, "share_job_ended")

// Service issues and resolves links.
type Service struct {
	Store     *db.Store
	Clock     clock.Clock
	Jobs      *job.Service
	PublicURL string
}

// CreateLink returns the link of the customer's active job. Every call returns the same link.
func (s *Service) CreateLink(ctx context.Context, profileID, jobID uuid.UUID) (api.ShareLink, error) {
	view, err := s.Jobs.GetJob(ctx, profileID, jobID)
	if err != nil {
		return api.ShareLink{}, err
	}
	if !view.Active {
		return api.ShareLink{}, ErrJobEnded
	}
	if !slices.Contains(view.AllowedActions, api.JobActionShare) {
		return api.ShareLink{}, job.ErrActionForbidden
	}
	token, err := s.Store.SaveShareLink(ctx, db.SaveShareLinkParams{Token: rand.Text(), JobID: jobID, CustomerID: profileID})
	if err != nil {
		return api.ShareLink{}, fmt.Errorf("save share link of job %s: %w", jobID, err)
	}
	return api.ShareLink{URL: s.PublicURL + "/share/" + token}, nil
}

// RenderPage returns the HTML for token. It returns apperror.ErrNotFound for an unknown token,
// and from lifetimeAfterJobEnd after the job's final status.
func (s *Service) RenderPage(ctx context.Context, token string) ([]byte, error) {
	link, err := s.Store.GetShareLink(ctx, token)
	if err != nil {
		return nil, db.ReplaceNoRows(err, apperror.ErrNotFound)
	}
	view, err := s.Jobs.GetJob(ctx, link.CustomerID, link.JobID)
	if err != nil {
		return nil, err
	}
	if !view.Active && s.Clock.Now().Sub(view.UpdatedAt) >= lifetimeAfterJobEnd {
		return nil, apperror.ErrNotFound
	}
	return renderTemplate(buildPage(view, i18n.GetLanguage(ctx)))
}
