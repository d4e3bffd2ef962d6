package test

import (
	"flag"
	"log"
	"runtime"
	"strconv"
	"testing"
)

// maxParallelTestCount keeps this package, at six connections per server, and the packages that run
// beside it within PostgreSQL's default of 100 connections. The -parallel flag overrides it.
const maxParallelTestCount = 4

func TestMain(m *testing.M) {
	if err := flag.Set("test.parallel", strconv.Itoa(min(runtime.GOMAXPROCS(0), maxParallelTestCount))); err != nil {
		log.Fatal(err)
	}
	m.Run()
}
