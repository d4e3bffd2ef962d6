package main

import (
	"cmp"
	"os"

	"github.com/caarlos0/env/v11"

	"vaiven/internal/config"
)

var defaultEnvironment = map[string]string{
	"DATABASE_URL":             "postgres://postgres@127.0.0.1:5432/vaiven",
	"JWT_SECRET":               "development-secret-of-at-least-32-bytes",
	"SUPPORT_CONTACT":          "support@example.com",
	"LOG_LEVEL":                "warn",
	"REQUESTS_PER_MINUTE":      "1000000",
	"CODE_REQUESTS_PER_MINUTE": "1000000",
}

type devOptions struct {
	Seed       bool `env:"SEED" envDefault:"true"`
	Simulation bool `env:"SIMULATION" envDefault:"true"`
}

func loadSettings() (config.Config, devOptions, error) {
	options, err := env.ParseAs[devOptions]()
	if err != nil {
		return config.Config{}, options, err
	}
	// The simulation plays the seeded accounts.
	options.Simulation = options.Simulation && options.Seed

	environment := env.ToMap(os.Environ())
	for name, value := range defaultEnvironment {
		environment[name] = cmp.Or(environment[name], value)
	}
	serverConfig, err := config.Load(environment)
	return serverConfig, options, err
}
