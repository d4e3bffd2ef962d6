package app

import (
	"time"

	"vaiven/internal/media"
)

const uploadCleanupInterval = 10 * time.Minute

func (a *App) wireMedia() (err error) {
	if a.Media, err = media.NewService(a.Store, a.clock, a.logger, a.config.UploadDirectory); err != nil {
		return err
	}
	a.schedule("remove unreferenced uploads", uploadCleanupInterval, a.Media.RemoveUnreferencedUploads)
	return nil
}
