package admin

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/apperror"
	"vaiven/internal/contact"
	"vaiven/internal/db"
)

// AccountReport is what support sees of an account.
type AccountReport struct {
	api.Profile
	VerifiedPhone *string     `json:"verifiedPhone"`
	VerifiedEmail *string     `json:"verifiedEmail"`
	SuspendedAt   *time.Time  `json:"suspendedAt"`
	LatestJobs    []JobReport `json:"latestJobs"`
}

// FindJobs returns the job with the id query, or the ten latest with the reference query, such as "#k7q2".
func (s *Service) FindJobs(ctx context.Context, query string) ([]JobReport, error) {
	params := db.FindJobsForSupportParams{Reference: strings.ToUpper(strings.TrimPrefix(query, "#"))}
	if id, err := uuid.Parse(query); err == nil {
		params.ID = id
	}
	jobs, err := s.Store.FindJobsForSupport(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("find jobs: %w", err)
	}
	if len(jobs) == 0 {
		return nil, apperror.ErrNotFound
	}
	for _, job := range jobs {
		if _, err := s.createAuditRecord(ctx, s.Store.Queries, "find-job", job.ID); err != nil {
			return nil, err
		}
	}
	return s.buildJobReports(ctx, jobs)
}

// FindAccount returns the account whose id, verified phone or verified e-mail address is query.
func (s *Service) FindAccount(ctx context.Context, query string) (AccountReport, error) {
	account, err := s.findProfile(ctx, query)
	if err != nil {
		return AccountReport{}, db.ReplaceNoRows(err, apperror.ErrNotFound)
	}
	if _, err := s.createAuditRecord(ctx, s.Store.Queries, "find-account", account.ID); err != nil {
		return AccountReport{}, err
	}

	report := AccountReport{VerifiedPhone: account.VerifiedPhone, VerifiedEmail: account.VerifiedEmail, SuspendedAt: account.SuspendedAt}
	if report.Profile, err = s.Profiles.GetProfile(ctx, account.ID); err != nil {
		return AccountReport{}, err
	}
	jobs, err := s.Store.ListAccountJobsForSupport(ctx, db.ListAccountJobsForSupportParams{ProfileID: account.ID, RestaurantID: report.RestaurantID})
	if err != nil {
		return AccountReport{}, fmt.Errorf("list jobs of profile %s: %w", account.ID, err)
	}
	report.LatestJobs, err = s.buildJobReports(ctx, jobs)
	return report, err
}

func (s *Service) findProfile(ctx context.Context, query string) (db.Profile, error) {
	if id, err := uuid.Parse(query); err == nil {
		return s.Store.GetProfile(ctx, id)
	}
	identifier, err := contact.NormalizePhone(query, s.PhoneRegion)
	if strings.Contains(query, "@") {
		identifier, err = contact.NormalizeEmail(query)
	}
	if err != nil {
		return db.Profile{}, err
	}
	return s.Store.GetProfileByIdentifier(ctx, identifier)
}
