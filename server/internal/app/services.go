package app

import (
	"context"

	"vaiven/internal/admin"
	"vaiven/internal/auth"
	"vaiven/internal/chat"
	"vaiven/internal/driver"
	"vaiven/internal/fleet"
	"vaiven/internal/geo"
	"vaiven/internal/job"
	"vaiven/internal/media"
	"vaiven/internal/notification"
	"vaiven/internal/profile"
	"vaiven/internal/rating"
	"vaiven/internal/realtime"
	"vaiven/internal/restaurant"
	"vaiven/internal/sender"
	"vaiven/internal/share"
)

// wireServices creates each service after those that it calls.
func (a *App) wireServices(ctx context.Context) error {
	if err := a.Store.CheckSchemaVersion(ctx); err != nil {
		return err
	}
	if err := a.wireGeocoder(ctx); err != nil {
		return err
	}
	if err := a.wireQueue(); err != nil {
		return err
	}
	a.wireRealtime()
	a.wireDomainServices()
	if err := a.wireAuth(); err != nil {
		return err
	}
	a.scheduleTasks()
	return nil
}

func (a *App) wireGeocoder(ctx context.Context) error {
	if a.Geocoder = a.dependencies.Geocoder; a.Geocoder != nil {
		return nil
	}
	var router geo.Router = geo.StraightLineRouter{}
	if a.config.ValhallaURL != "" {
		router = geo.NewValhallaRouter(a.config.ValhallaURL, a.logger)
	}
	geocoder := geo.NewLocalGeocoder(router)
	a.Geocoder = geocoder

	reloadAddresses := func(ctx context.Context) error { return geocoder.ReloadAddresses(ctx, a.Store) }
	a.scheduleTask("reload addresses", addressReloadInterval, reloadAddresses)
	return reloadAddresses(ctx)
}

func (a *App) wireRealtime() {
	a.publisher = realtime.NewPublisher(a.Store, a.logger)
	a.Hub = &realtime.Hub{Store: a.Store, Clock: a.clock, Logger: a.logger, Metrics: a.metrics, MaxSocketCount: a.config.MaxSocketCount}

	var pushSender notification.PushSender = notification.SocketPushSender{Publisher: a.publisher}
	if a.dependencies.WrapPushSender != nil {
		pushSender = a.dependencies.WrapPushSender(pushSender)
	}
	a.Notifications = &notification.Service{
		Store: a.Store, Clock: a.clock, Logger: a.logger,
		PushSender: pushSender, Currency: a.config.Currency, Region: a.config.PhoneRegion,
	}
}

func (a *App) wireDomainServices() {
	a.Geo = &geo.Service{Geocoder: a.Geocoder}
	a.Media = media.NewService(a.Store, a.clock, a.config.UploadDirectory)
	a.Jobs = &job.Service{
		Store: a.Store, Config: a.config, Clock: a.clock, Logger: a.logger, Metrics: a.metrics,
		Router: a.Geocoder, Queue: a.queue, Publisher: a.publisher, Notifications: a.Notifications, Media: a.Media,
	}
	a.Restaurants = &restaurant.Service{
		Store: a.Store, Media: a.Media, Notifications: a.Notifications,
		Currency: a.config.Currency, DeliveryRate: a.config.Fares.Food, SupportContact: a.config.SupportContact,
	}
	a.Drivers = &driver.Service{Store: a.Store, Config: a.config, Clock: a.clock, Logger: a.logger, Publisher: a.publisher, Jobs: a.Jobs}
	a.Fleets = &fleet.Service{
		Store: a.Store, Config: a.config, Clock: a.clock, Logger: a.logger,
		Notifications: a.Notifications, Drivers: a.Drivers, Jobs: a.Jobs,
	}
	a.Chat = &chat.Service{Store: a.Store, Clock: a.clock, Jobs: a.Jobs, Publisher: a.publisher, Notifications: a.Notifications}
	a.Ratings = &rating.Service{Store: a.Store, Clock: a.clock, Jobs: a.Jobs}
	a.Shares = &share.Service{Store: a.Store, Clock: a.clock, Jobs: a.Jobs, PublicURL: a.config.PublicURL}
	a.Profiles = &profile.Service{
		Store: a.Store, Logger: a.logger, Publisher: a.publisher, PhoneRegion: a.config.PhoneRegion,
		Fleets: a.Fleets, Drivers: a.Drivers, Media: a.Media,
	}
}

func (a *App) wireAuth() (err error) {
	a.Auth = &auth.Service{
		Store: a.Store, Clock: a.clock, Logger: a.logger, Publisher: a.publisher, PhoneRegion: a.config.PhoneRegion,
		Tokens: auth.NewTokenCodec(a.config.JWTSecret, a.clock), HashKey: []byte(a.config.JWTSecret),
		SMSSender: a.dependencies.SMSSender, MailSender: a.dependencies.MailSender,
		Profiles: a.Profiles, Fleets: a.Fleets, Drivers: a.Drivers,
	}
	if a.Auth.SMSSender == nil && a.config.SMSGatewayURL != "" {
		a.Auth.SMSSender = sender.SMSGateway{URL: a.config.SMSGatewayURL, Token: a.config.SMSGatewayToken}
	}
	if a.Auth.MailSender == nil && a.config.SMTPURL != "" {
		a.Auth.MailSender, err = sender.NewSMTP(a.config.SMTPURL, a.config.SMTPFrom)
	}
	return err
}

// NewAdminService returns the support commands, recorded under the name operator.
func (a *App) NewAdminService(operator string) *admin.Service {
	return &admin.Service{
		Operator: operator, Store: a.Store, Clock: a.clock, PhoneRegion: a.config.PhoneRegion,
		Profiles: a.Profiles, Drivers: a.Drivers, Restaurants: a.Restaurants, Jobs: a.Jobs, Notifications: a.Notifications,
	}
}
