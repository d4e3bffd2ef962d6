package fault

import (
	"bufio"
	"encoding/json"
	"fmt"
	"io"
	"os/exec"
	"path/filepath"
	"strings"
	"sync/atomic"
	"time"
)

// logRecord is one line of a server's log.
type logRecord struct {
	Time    time.Time `json:"time"`
	Message string    `json:"msg"`
	Address string    `json:"address"`
	Error   string    `json:"error"`
}

// replica is a server process that can be killed and started again. Each start selects a free port.
type replica struct {
	binaryName  string
	environment []string
	recorder    *recorder

	// listening is the process's "listening" record, or nil while no process runs.
	listening atomic.Pointer[logRecord]
	command   *exec.Cmd
	// lastLogLine receives one value and is closed when the process has exited.
	lastLogLine chan string
}

// startProcess returns once the process accepts requests.
func (r *replica) startProcess() error {
	command := exec.Command(filepath.Join(binaryDirectory, r.binaryName), "serve")
	command.Env = r.environment
	logOutput, err := command.StderrPipe()
	if err != nil {
		return err
	}
	if err := command.Start(); err != nil {
		return err
	}
	r.command, r.lastLogLine = command, make(chan string, 1)
	listening := make(chan logRecord, 1)
	go r.readLog(logOutput, listening, r.lastLogLine)

	select {
	case record := <-listening:
		r.listening.Store(&record)
		return nil
	case line := <-r.lastLogLine:
		return fmt.Errorf("%s exited during startup: %s", r.binaryName, line)
	case <-time.After(waitTimeout):
		return fmt.Errorf("%s is not listening after %s", r.binaryName, waitTimeout)
	}
}

// killProcess sends SIGKILL and waits for the exit. It fails if the process had already exited.
func (r *replica) killProcess() error {
	r.listening.Store(nil)
	if r.command == nil {
		return nil
	}
	if err := r.command.Process.Kill(); err != nil {
		return fmt.Errorf("kill %s: %w", r.binaryName, err)
	}
	line := <-r.lastLogLine
	exitErr := r.command.Wait()
	hadExited := r.command.ProcessState.Exited()
	r.command = nil
	if hadExited {
		return fmt.Errorf("%s exited before SIGKILL: %w: %s", r.binaryName, exitErr, line)
	}
	return nil
}

func (r *replica) readLog(output io.Reader, listening chan<- logRecord, lastLine chan<- string) {
	defer close(lastLine)
	var line string
	scanner := bufio.NewScanner(output)
	scanner.Buffer(nil, 1<<20)
	for scanner.Scan() {
		line = scanner.Text()
		var record logRecord
		switch err := json.Unmarshal([]byte(line), &record); {
		case err != nil, strings.Contains(line, "panic"), strings.Contains(record.Error, "deadlock"), strings.Contains(record.Error, "violates"):
			// No injected fault explains these errors, and a client's retry would hide them.
			r.recorder.recordServerError(line)
		case record.Message == "listening":
			listening <- record
		case record.Message == "send push":
			r.recorder.incrementCounter(counterFailedPushes)
		}
	}
	lastLine <- line
}
